import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Button} from '../../../components/base/Button';
import {LogEntryRow} from '../../../components/activities/LogEntryRow';
import {Tag} from '../../../components/base/Tag';
import {Clock} from '../../../constants/icons';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {getActivityName} from '../../../i18n/activities';
import {formatDate} from '../../../i18n/dates';
import type {ReviewedLog} from '../../../services/review';

/** From this text size on, the button moves under the details. */
const STACKED_FONT_SCALE = 1.5;

type ReviewedLogRowProps = {
  log: ReviewedLog;
  onVoid?: (log: ReviewedLog) => void;
};

export function ReviewedLogRow({log, onVoid}: ReviewedLogRowProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const activity = getActivityName({code: log.typeCode, label: log.typeLabel});
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const voidButton = onVoid && log.syncState === 'synced' && (
    <Button
      isCompact
      variant="text"
      label={t('progress.void.action')}
      accessibilityLabel={t('progress.void.actionLabel', {activity})}
      isDisabled={!isOnline}
      onPress={() => onVoid(log)}
      className="-mx-2.5 -mt-1"
    />
  );
  return (
    <LogEntryRow
      log={log}
      typeLabel={log.typeLabel}
      trailing={!isStacked && voidButton}>
      {log.lateDayCount !== null && (
        <Tag
          tone="warning"
          icon={Clock}
          label={t('progress.entries.arrivedLate', {count: log.lateDayCount})}
        />
      )}
      {log.voidedAt !== null && (
        <AppText variant="caption" color="muted">
          {t('progress.entries.voidedBy', {
            name: log.voidedByName,
            time: formatDate(log.voidedAt, 'dayMonthTime'),
          })}
        </AppText>
      )}
      {isStacked && voidButton}
    </LogEntryRow>
  );
}
