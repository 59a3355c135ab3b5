import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type {
  QueryParameters,
  ResponseBody,
  Schemas,
} from '../services/apiTypes';
import {
  createStudent,
  deleteStudent,
  fetchClassNames,
  fetchStudent,
  fetchStudents,
  issuePassword,
  updateStudent,
  type Student,
} from '../services/students';
import {useInvalidateAll} from './useInvalidateAll';
import {useIsOnline} from './useIsOnline';

type StudentListQuery = NonNullable<QueryParameters<'GET /students'>>;
type ClassNamesQuery = QueryParameters<'GET /classes'>;
type StudentPages = InfiniteData<ResponseBody<'GET /students'>>;

/** `hasLogs` is missing while the student is known only from a list. */
export type CachedStudent = Student & {hasLogs?: boolean};

const studentKeys = {
  lists: ['students', 'list'],
  list: (query: StudentListQuery) => ['students', 'list', query],
  detail: (studentId: string) => ['students', 'detail', studentId],
  classNames: (query: ClassNamesQuery) => ['students', 'classNames', query],
} as const;

/** Only the unfiltered list is stored for offline use. */
export function useStudentList(query: StudentListQuery) {
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey: studentKeys.list(query),
    queryFn: ({pageParam}: {pageParam: string | null}) =>
      fetchStudents({...query, cursor: pageParam}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: listStudentsInPages,
    // Offline, the previous result would stay on screen under filters that it does not match.
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: {
      isTransient: Object.values(query).some(
        value => value !== null && value !== '',
      ),
    },
  });
}

function listStudentsInPages({pages}: StudentPages): Student[] {
  return pages.flatMap(page => page.items);
}

function findListedStudent(queryClient: QueryClient, studentId: string) {
  const lists = queryClient.getQueriesData<StudentPages>({
    queryKey: studentKeys.lists,
    type: 'active',
  });
  for (const [queryKey, pages] of lists) {
    const student =
      pages && listStudentsInPages(pages).find(({id}) => id === studentId);
    if (student) {
      return {
        student,
        updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt,
      };
    }
  }
}

/** Starts from the list's row, so that a student opens at once, and offline too. */
export function useStudent(studentId: string) {
  const queryClient = useQueryClient();
  return useQuery<CachedStudent>({
    queryKey: studentKeys.detail(studentId),
    queryFn: () => fetchStudent(studentId),
    initialData: () => findListedStudent(queryClient, studentId)?.student,
    initialDataUpdatedAt: () =>
      findListedStudent(queryClient, studentId)?.updatedAt,
  });
}

export function useClassNames(query: ClassNamesQuery = {}) {
  return useQuery({
    queryKey: studentKeys.classNames(query),
    queryFn: () => fetchClassNames(query),
    placeholderData: keepPreviousData,
  });
}

export function useCreateStudent() {
  return useMutation({
    mutationFn: createStudent,
    onSettled: useInvalidateAll(),
  });
}

export function useUpdateStudent(studentId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: Schemas['StudentChanges']) =>
      updateStudent(studentId, changes),
    onSuccess: student =>
      queryClient.setQueryData<CachedStudent>(
        studentKeys.detail(studentId),
        previous => ({...previous, ...student}),
      ),
    onSettled: useInvalidateAll(),
  });
}

export function useDeleteStudent() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteStudent,
    onSuccess: (_, studentId) => {
      // A refetch of the deleted student would fail while the form is still closing.
      queryClient.invalidateQueries({
        predicate: ({queryKey}) => !queryKey.includes(studentId),
      });
    },
  });
}

export function useIssuePassword() {
  return useMutation({mutationFn: issuePassword});
}
