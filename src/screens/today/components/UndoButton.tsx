import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {AppText} from '../../../components/base/AppText';
import {canUndoLog, type ActivityLog} from '../../../domain/activityLog';
import {useClock} from '../../../hooks/useClock';
import {undoActivity} from '../logActions';

type UndoButtonProps = {
  activityName: string;
  logs: ActivityLog[];
  className?: string;
};

/** Undoes the latest of `logs` whose undo window is open. Hidden when there is none. */
export function UndoButton({activityName, logs, className}: UndoButtonProps) {
  const {t} = useTranslation();
  const logId = useClock(
    now => logs.filter(log => canUndoLog(log, now)).at(-1)?.id ?? null,
  );
  if (logId === null) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('today.undoActivity', {name: activityName})}
      onPress={() => undoActivity(logId)}
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center active:opacity-60',
        className,
      )}>
      <AppText variant="captionStrong" color="link">
        {t('today.undo')}
      </AppText>
    </Pressable>
  );
}
