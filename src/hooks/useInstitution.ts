import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  changeSeasonDates,
  changeTimeZone,
  fetchInstitution,
  fetchTimeZones,
  type Institution,
} from '../services/institution';
import {useInvalidateAll} from './useInvalidateAll';

const institutionKeys = {
  all: ['institution'],
  timeZones: ['timeZones'],
} as const;

export function useInstitution() {
  return useQuery({queryKey: institutionKeys.all, queryFn: fetchInstitution});
}

export function useTimeZones() {
  return useQuery({
    queryKey: institutionKeys.timeZones,
    queryFn: fetchTimeZones,
  });
}

function useInstitutionMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Institution>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: institution =>
      queryClient.setQueryData(institutionKeys.all, institution),
    onSettled: useInvalidateAll(),
  });
}

export function useChangeTimeZone() {
  return useInstitutionMutation(changeTimeZone);
}

export function useChangeSeasonDates() {
  return useInstitutionMutation(changeSeasonDates);
}
