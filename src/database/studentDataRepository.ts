import type {StudentData} from '../domain/studentData';
import type {SqlDatabase} from '../platform/SqlDatabase';
import {buildLogDelete, buildLogUpsert, readLogs} from './logRepository';
import {buildSnapshotUpsert, readSnapshot} from './snapshotRepository';

export async function readStudentData(
  database: SqlDatabase,
  profileId: string,
): Promise<StudentData> {
  const [snapshot, logs] = await Promise.all([
    readSnapshot(database, profileId),
    readLogs(database, profileId),
  ]);
  return {snapshot, logs};
}

/**
 * Writes the difference between `previous` and `next` in one transaction.
 * The snapshot and the logs are compared by reference.
 */
export async function writeStudentData(
  database: SqlDatabase,
  profileId: string,
  previous: StudentData,
  next: StudentData,
): Promise<void> {
  const previousLogs = new Set(previous.logs);
  const nextLogIds = new Set(next.logs.map(log => log.id));
  const statements = [
    ...previous.logs
      .filter(log => !nextLogIds.has(log.id))
      .map(log => buildLogDelete(profileId, log)),
    ...next.logs
      .filter(log => !previousLogs.has(log))
      .map(log => buildLogUpsert(profileId, log)),
  ];
  if (next.snapshot && next.snapshot !== previous.snapshot) {
    statements.push(buildSnapshotUpsert(profileId, next.snapshot));
  }
  // op-sqlite rejects an empty batch.
  if (statements.length > 0) {
    await database.executeTransaction(statements);
  }
}
