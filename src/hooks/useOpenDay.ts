import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {LocalDate} from '../domain/localDate';

/** Returns a function that closes any stacked screen and shows Today on `date`. */
export function useOpenDay(): (date: LocalDate) => void {
  const navigation = useNavigation();
  return useCallback(
    date =>
      navigation.navigate(
        'StudentTabs',
        {screen: 'Today', params: {date}},
        {pop: true},
      ),
    [navigation],
  );
}
