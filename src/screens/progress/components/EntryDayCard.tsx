import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Icon} from '../../../components/base/Icon';
import {RowGroup} from '../../../components/lists/RowGroup';
import {Tag} from '../../../components/base/Tag';
import {ArrowDown2, ArrowUp2, Clock} from '../../../constants/icons';
import {formatDate} from '../../../i18n/dates';
import type {ReviewedLog} from '../../../services/review';
import {ReviewedLogRow} from './ReviewedLogRow';

type EntryDayCardProps = {
  date: string;
  logs: ReviewedLog[];
  isInitiallyExpanded: boolean;
  onVoid?: (log: ReviewedLog) => void;
};

/** One day's totals, which expand into its logs. */
export function EntryDayCard({
  date,
  logs,
  isInitiallyExpanded,
  onVoid,
}: EntryDayCardProps) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const day = logs[0]?.ramadanDay;
  const lateCount = logs.filter(log => log.lateDayCount !== null).length;
  const details = [
    formatDate(date, 'dayMonth'),
    t('progress.entries.entryCount', {count: logs.length}),
    t('progress.entries.coinCount', {
      count: logs.reduce((sum, log) => sum + log.coinsAwarded, 0),
    }),
  ];
  return (
    <RowGroup>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[60px] flex-row items-center gap-3 py-2 active:opacity-60">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="shrink">
            <AppText variant="heading">
              {day
                ? t('progress.day', {day})
                : t('progress.entries.outsideRamadan')}
            </AppText>
            <AppText variant="caption" color="muted">
              {details.join(' · ')}
            </AppText>
          </View>
          {lateCount > 0 && (
            <Tag
              tone="warning"
              icon={Clock}
              label={t('progress.entries.lateCount', {lateCount})}
            />
          )}
        </View>
        <Icon
          glyph={isExpanded ? ArrowUp2 : ArrowDown2}
          variant="Linear"
          size={18}
          color="muted"
        />
      </Pressable>
      {isExpanded &&
        logs.map(log => (
          <ReviewedLogRow key={log.id} log={log} onVoid={onVoid} />
        ))}
    </RowGroup>
  );
}
