import {toLocalDate} from '../../domain/localDate';
import {LogEditError, type LogDraft} from '../../domain/logEdits';
import {i18n} from '../../i18n';
import {notifyError, notifySuccess} from '../../services/toast';
import {selectStreak, useStudentStore} from '../../store/studentStore';
import {getSyncEngine} from '../../sync/studentSync';

function getCurrentStreak(): number {
  return selectStreak(useStudentStore.getState(), toLocalDate(new Date()))
    .current;
}

function translateEditFailure(error: unknown): string {
  return error instanceof LogEditError
    ? i18n.t(`today.refusals.${error.reason}`)
    : i18n.t('today.saveFailed');
}

function notifyEditFailure(error: unknown): void {
  notifyError(translateEditFailure(error));
}

/** Stores a log and returns true, or calls `showFailure` and returns false. */
export async function logActivity(
  draft: LogDraft,
  showFailure = notifyError,
): Promise<boolean> {
  const previousStreak = getCurrentStreak();
  try {
    await getSyncEngine().addLog(draft);
  } catch (error) {
    showFailure(translateEditFailure(error));
    return false;
  }
  const streak = getCurrentStreak();
  if (streak > previousStreak) {
    notifySuccess(
      streak === 1
        ? i18n.t('today.streak.started')
        : i18n.t('today.streak.extended', {count: streak}),
    );
  }
  return true;
}

/** Stores an undo, or shows the failure. */
export function undoActivity(logId: string): void {
  getSyncEngine().undoLog(logId).catch(notifyEditFailure);
}

export function dismissRejections(): void {
  getSyncEngine().dismissRejections().catch(notifyEditFailure);
}
