import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CachedDataBanner} from '../../../components/states/CachedDataBanner';
import {FormScrollView} from '../../../components/layout/FormScrollView';
import {QueryContent} from '../../../components/states/QueryContent';
import {SkeletonBlock} from '../../../components/states/Skeleton';

const fieldSkeletons = Array.from({length: 5}, (_, index) => (
  <View key={index} className="gap-2.5 pb-3">
    <SkeletonBlock className="h-3 w-24 rounded-full" />
    <SkeletonBlock className="h-[50px] rounded-2xl" />
  </View>
));

type FormContentProps<Data> = {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
};

/** Shows a form once the data that it starts from has loaded. */
export function FormContent<Data>({query, children}: FormContentProps<Data>) {
  return (
    <FormScrollView>
      <CachedDataBanner query={query} />
      <QueryContent query={query} skeleton={fieldSkeletons}>
        {children}
      </QueryContent>
    </FormScrollView>
  );
}
