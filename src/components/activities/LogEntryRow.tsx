import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Clock} from '../../constants/icons';
import type {ActivityLog} from '../../domain/activityLog';
import {getActivityName} from '../../i18n/activities';
import {formatDate} from '../../i18n/dates';
import {ActivityIcon} from './ActivityIcon';
import {AppText} from '../base/AppText';
import {RejectionNotice} from './RejectionNotice';
import {Tag} from '../base/Tag';

const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

type LogEntryRowProps = PropsWithChildren<{
  log: Omit<
    ActivityLog,
    'id' | 'deletedAt' | 'undoRejectReason' | 'hasUnreadRejection' | 'isQueued'
  >;
  /** The label of the log's activity type. */
  typeLabel: string;
  /** An action at the end of the row. */
  trailing?: ReactNode;
}>;

/** Formats the time that the student's clock showed, with the date if it was another day. */
function formatLogTime({
  clientTime,
  activityDate,
}: LogEntryRowProps['log']): string {
  return formatDate(
    clientTime.replace(UTC_OFFSET_PATTERN, ''),
    clientTime.startsWith(activityDate) ? 'time' : 'dayMonthTime',
  );
}

/** One log with its time, details and outcome. `children` appear under the details. */
export function LogEntryRow({
  log,
  typeLabel,
  trailing,
  children,
}: LogEntryRowProps) {
  const {t} = useTranslation();
  const coins = log.coinsAwarded;
  const details = [formatLogTime(log)];
  if (log.quantity !== null) {
    details.push(t('today.pageCount', {count: log.quantity}));
  }
  return (
    <View className="min-h-[60px] flex-row items-start gap-3 py-2.5">
      <ActivityIcon typeCode={log.typeCode} size={40} />
      <View accessible className="flex-1 items-start gap-1">
        <View className="w-full flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="shrink">
            <AppText variant="label">
              {getActivityName({code: log.typeCode, label: typeLabel})}
            </AppText>
            <AppText variant="caption" color="muted">
              {details.join(' · ')}
            </AppText>
          </View>
          {log.syncState === 'synced' && (
            <Tag tone="accent" label={t('today.awardedCoins', {coins})} />
          )}
          {log.syncState === 'pending' && (
            <Tag
              tone="accent"
              icon={Clock}
              label={t('today.pendingCoins', {coins})}
            />
          )}
        </View>
        {log.note ? <AppText variant="caption">{log.note}</AppText> : null}
        {log.rejectReason && (
          <RejectionNotice
            rejectReason={log.rejectReason}
            voidReason={log.voidReason}
          />
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}
