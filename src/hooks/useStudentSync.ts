export function useStudentSync(): void {}
