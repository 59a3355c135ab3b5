import {useShallow} from 'zustand/react/shallow';

import type {ActivityType} from '../../../domain/activityType';
import {
  buildChecklistItem,
  type ChecklistItem,
} from '../../../domain/checklist';
import type {LocalDate} from '../../../domain/localDate';
import {useStudentStore} from '../../../store/studentStore';

/** Re-renders only when a log of `activityType` on `date` changes. */
export function useChecklistItem(
  activityType: ActivityType,
  date: LocalDate,
): ChecklistItem {
  const logs = useStudentStore(
    useShallow(state =>
      state.logs.filter(
        log =>
          log.typeCode === activityType.code &&
          log.activityDate === date &&
          log.deletedAt === null,
      ),
    ),
  );
  return buildChecklistItem(activityType, date, logs);
}
