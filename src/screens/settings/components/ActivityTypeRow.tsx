import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActivityIcon} from '../../../components/activities/ActivityIcon';
import {ListRow} from '../../../components/lists/ListRow';
import {Tag} from '../../../components/base/Tag';
import {Clock, Coin} from '../../../constants/icons';
import {getAwardRule} from '../../../domain/activityType';
import type {LocalDate} from '../../../domain/localDate';
import {getScheduledChange} from '../../../domain/scheduledChange';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {getActivityName} from '../../../i18n/activities';
import type {Schemas} from '../../../services/apiTypes';
import {ActivityTypeSheet} from './ActivityTypeSheet';
import {RetirementSheet} from './RetirementSheet';

type ActivityTypeRowProps = {
  activityType: Schemas['ActivityType'];
  today: LocalDate;
};

export function ActivityTypeRow({activityType, today}: ActivityTypeRowProps) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const [openSheet, setOpenSheet] = useState<'edit' | 'retirement' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const {coins, maxPerDay, maxCoinsPerDay} = getAwardRule(activityType, today);
  const scheduledChange = getScheduledChange(activityType, today);
  const name = getActivityName(activityType);
  const limit = maxCoinsPerDay
    ? t('settings.activityTypes.perPage', {cap: maxCoinsPerDay})
    : t('settings.activityTypes.dailyLimit', {count: maxPerDay});
  const formatCoins = (count: number) =>
    t('settings.activityTypes.coinCount', {count});
  return (
    <View>
      <ListRow
        leading={<ActivityIcon typeCode={activityType.code} size={40} />}
        title={name}
        subtitle={limit}
        value={isNarrow ? formatCoins(coins) : undefined}
        trailing={
          !isNarrow && <Tag tone="accent" icon={Coin} label={String(coins)} />
        }
        accessibilityLabel={`${name}, ${limit}, ${formatCoins(coins)}`}
        onPress={() =>
          setOpenSheet(activityType.retiredFrom ? 'retirement' : 'edit')
        }
      />
      {scheduledChange && (
        <View className="flex-row pb-3 ps-[52px]">
          <Tag
            tone="info"
            icon={Clock}
            label={t(
              `settings.activityTypes.scheduled.${scheduledChange.kind}`,
              {coins: formatCoins(scheduledChange.coins)},
            )}
          />
        </View>
      )}
      {openSheet === 'edit' && (
        <ActivityTypeSheet
          activityType={activityType}
          coins={scheduledChange?.coins ?? coins}
          onRetire={() => setOpenSheet('retirement')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'retirement' && (
        <RetirementSheet activityType={activityType} onClose={closeSheet} />
      )}
    </View>
  );
}
