import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  fetchStudentDashboard,
  fetchStudentLogs,
  voidLog,
  type ReviewedLog,
} from '../services/review';

/** A month of one student's logs is about 100 kB, so only recently viewed ones stay cached. */
const LOGS_GC_TIME_MS = 10 * 60 * 1000;

const reviewKeys = {
  student: (studentId: string) => ['review', studentId],
  dashboard: (studentId: string) => ['review', studentId, 'dashboard'],
  logs: (studentId: string) => ['review', studentId, 'logs'],
};

export function useStudentDashboard(studentId: string) {
  return useQuery({
    queryKey: reviewKeys.dashboard(studentId),
    queryFn: () => fetchStudentDashboard(studentId),
  });
}

export function useStudentLogs(studentId: string) {
  return useQuery({
    queryKey: reviewKeys.logs(studentId),
    queryFn: () => fetchStudentLogs(studentId),
    gcTime: LOGS_GC_TIME_MS,
  });
}

export function useVoidLog(studentId: string, logId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason: string) => voidLog(studentId, logId, reason),
    onSuccess: voidedLog => {
      queryClient.setQueryData<ReviewedLog[]>(
        reviewKeys.logs(studentId),
        logs => logs?.map(log => (log.id === logId ? voidedLog : log)),
      );
    },
    // A refusal means that the cached logs are outdated too.
    onSettled: () => {
      queryClient.invalidateQueries({queryKey: reviewKeys.student(studentId)});
    },
  });
}
