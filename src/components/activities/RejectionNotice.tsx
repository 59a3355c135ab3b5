import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RejectReason} from '../../domain/activityLog';
import {AppText} from '../base/AppText';
import {Tag} from '../base/Tag';

type RejectionNoticeProps = {
  rejectReason: RejectReason;
  voidReason: string | null;
};

/** The red tag of a rejected log, with the administrator's reason for a voided one. */
export function RejectionNotice({
  rejectReason,
  voidReason,
}: RejectionNoticeProps) {
  const {t} = useTranslation();
  return (
    <View className="shrink items-start gap-1">
      <Tag tone="error" label={t(`today.rejections.${rejectReason}`)} />
      {voidReason ? (
        <AppText variant="caption" color="error">
          {t('today.voidReason', {reason: voidReason})}
        </AppText>
      ) : null}
    </View>
  );
}
