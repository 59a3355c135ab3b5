import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/base/AppText';
import {RejectionNotice} from '../../../components/activities/RejectionNotice';
import {getActivityName} from '../../../i18n/activities';
import {useChecklistItem} from '../hooks/useChecklistItem';
import type {LogTarget} from '../types';

type ItemNoticesProps = LogTarget & {showsName?: boolean; className: string};

/** The server's rejections of an item's logs, and its refusal of an undo. */
export function ItemNotices({
  activityType,
  date,
  showsName = false,
  className,
}: ItemNoticesProps) {
  const {t} = useTranslation();
  const {countedLogs, rejectedLogs} = useChecklistItem(activityType, date);
  const undoRejectReason = countedLogs.find(
    log => log.undoRejectReason,
  )?.undoRejectReason;
  if (rejectedLogs.length === 0 && !undoRejectReason) {
    return null;
  }
  return (
    <View accessible className={clsx('flex-row gap-2', className)}>
      {showsName && (
        <AppText variant="captionStrong" className="py-1">
          {getActivityName(activityType)}
        </AppText>
      )}
      <View className="flex-1 gap-1">
        {rejectedLogs.map(
          ({id, rejectReason, voidReason}) =>
            rejectReason && (
              <RejectionNotice
                key={id}
                rejectReason={rejectReason}
                voidReason={voidReason}
              />
            ),
        )}
        {undoRejectReason && (
          <AppText variant="caption" color="warning" className="py-1">
            {t(`today.refusals.${undoRejectReason}`)}
          </AppText>
        )}
      </View>
    </View>
  );
}
