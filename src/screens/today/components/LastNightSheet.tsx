import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/base/Button';
import {Sheet} from '../../../components/sheets/Sheet';
import {addCalendarDays, type LocalDate} from '../../../domain/localDate';
import {getActivityName} from '../../../i18n/activities';
import {useChecklistItem} from '../hooks/useChecklistItem';
import {logActivity} from '../logActions';
import type {LogSheetProps} from '../types';

/** Asks which date a night prayer that is logged after midnight belongs to. */
export function LastNightSheet({activityType, date, onClose}: LogSheetProps) {
  const {t} = useTranslation();
  const previousDate = addCalendarDays(date, -1);
  const isLastNightLogged = useChecklistItem(
    activityType,
    previousDate,
  ).isComplete;
  const name = getActivityName(activityType);

  function logForDate(activityDate: LocalDate) {
    logActivity({typeCode: activityType.code, activityDate});
    onClose();
  }

  return (
    <Sheet
      title={t('today.lastNightSheet.title', {name})}
      message={t(
        isLastNightLogged
          ? 'today.lastNightSheet.alreadyLogged'
          : 'today.lastNightSheet.message',
      )}
      onClose={onClose}>
      <Button
        label={t('today.lastNightSheet.lastNight')}
        isDisabled={isLastNightLogged}
        onPress={() => logForDate(previousDate)}
        className="mt-2"
      />
      <Button
        variant="tonal"
        label={t('today.lastNightSheet.today')}
        onPress={() => logForDate(date)}
      />
    </Sheet>
  );
}
