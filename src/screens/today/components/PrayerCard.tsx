import {View} from 'react-native';

import {Card} from '../../../components/base/Card';
import {usePrayerTimes} from '../../../hooks/usePrayerTimes';
import type {ChecklistItemProps, PrayerType} from '../types';
import {ItemNotices} from './ItemNotices';
import {PrayerItem} from './PrayerItem';

type PrayerCardProps = Omit<ChecklistItemProps, 'activityType'> & {
  prayerTypes: PrayerType[];
};

export function PrayerCard({prayerTypes, ...itemProps}: PrayerCardProps) {
  const {times, nextPrayer} = usePrayerTimes(itemProps.date);
  return (
    <Card>
      <View className="-mx-2.5 flex-row flex-wrap gap-y-3">
        {prayerTypes.map(prayerType => (
          <PrayerItem
            key={prayerType.code}
            activityType={prayerType}
            time={times?.[prayerType.code]}
            isNext={prayerType.code === nextPrayer}
            {...itemProps}
          />
        ))}
      </View>
      {prayerTypes.map(prayerType => (
        <ItemNotices
          key={prayerType.code}
          activityType={prayerType}
          date={itemProps.date}
          showsName
          className="pt-3"
        />
      ))}
    </Card>
  );
}
