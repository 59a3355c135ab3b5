import {useShallow} from 'zustand/react/shallow';

import type {Streak} from '../domain/streak';
import {selectStreak, useStudentStore} from '../store/studentStore';
import {useToday} from './useToday';

/** Returns the signed-in student's streak, which counts pending logs. */
export function useStreak(): Streak {
  const today = useToday();
  return useStudentStore(useShallow(state => selectStreak(state, today)));
}
