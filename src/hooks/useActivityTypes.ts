import {useMutation, useQuery} from '@tanstack/react-query';
import {
  createActivityType,
  fetchActivityTypes,
  updateActivityType,
} from '../services/activityTypes';
import type {Schemas} from '../services/apiTypes';
import {useInvalidateAll} from './useInvalidateAll';

export function useActivityTypes() {
  return useQuery({queryKey: ['activityTypes'], queryFn: fetchActivityTypes});
}

export function useCreateActivityType() {
  return useMutation({
    mutationFn: createActivityType,
    onSettled: useInvalidateAll(),
  });
}

export function useUpdateActivityType(typeCode: string) {
  return useMutation({
    mutationFn: (changes: Schemas['ActivityTypeChanges']) =>
      updateActivityType(typeCode, changes),
    onSettled: useInvalidateAll(),
  });
}
