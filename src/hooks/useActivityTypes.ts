import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  createActivityType,
  fetchActivityTypes,
  updateActivityType,
} from '../services/activityTypes';
import type {Schemas} from '../services/apiTypes';

const queryKey = ['activityTypes'];

export function useActivityTypes() {
  return useQuery({queryKey, queryFn: fetchActivityTypes});
}

export function useCreateActivityType() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createActivityType,
    onSuccess: () => queryClient.invalidateQueries({queryKey}),
  });
}

export function useUpdateActivityType(typeCode: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Schemas['ActivityTypeChanges']) =>
      updateActivityType(typeCode, changes),
    onSuccess: () => queryClient.invalidateQueries({queryKey}),
  });
}
