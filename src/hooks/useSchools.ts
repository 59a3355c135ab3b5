import {useMutation, useQuery} from '@tanstack/react-query';
import type {Schemas} from '../services/apiTypes';
import {
  createSchool,
  deleteSchool,
  fetchSchools,
  renameSchool,
} from '../services/schools';
import {useInvalidateAll} from './useInvalidateAll';

export const schoolKeys = {all: ['schools']} as const;

export function useSchools() {
  return useQuery({queryKey: schoolKeys.all, queryFn: fetchSchools});
}

/** Renames the school, or creates one when `schoolId` is undefined. */
export function useSaveSchool(schoolId: string | undefined) {
  return useMutation({
    mutationFn: (fields: Schemas['SchoolInput']) =>
      schoolId ? renameSchool(schoolId, fields) : createSchool(fields),
    onSettled: useInvalidateAll(),
  });
}

export function useDeleteSchool() {
  return useMutation({mutationFn: deleteSchool, onSettled: useInvalidateAll()});
}
