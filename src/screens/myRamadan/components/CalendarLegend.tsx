import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {DayStatusMark} from './DayStatusMark';
import {dayTones} from './dayTones';

const LEGEND_STATUSES = ['streak', 'partial'] as const;

export function CalendarLegend() {
  const {t} = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-2">
      {LEGEND_STATUSES.map(status => (
        <View key={status} className="flex-row items-center gap-1.5">
          <View className={clsx('rounded-lg p-1', dayTones[status].background)}>
            <DayStatusMark status={status} color={dayTones[status].color} />
          </View>
          <AppText variant="caption" color="muted">
            {t(`myRamadan.status.${status}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
