import type {ActivityLog} from '../domain/activityLog';
import type {SqlDatabase, SqlStatement} from '../platform/SqlDatabase';

type BooleanColumn = 'hasUnreadRejection' | 'isQueued';
type LogRow = Omit<ActivityLog, BooleanColumn> & Record<BooleanColumn, number>;

const COLUMNS: (keyof LogRow)[] = [
  'id',
  'typeCode',
  'activityDate',
  'clientTime',
  'quantity',
  'note',
  'coinsAwarded',
  'syncState',
  'rejectReason',
  'voidReason',
  'hasUnreadRejection',
  'deletedAt',
  'undoRejectReason',
  'isQueued',
];

const SELECT_SQL = `
  SELECT ${COLUMNS.join()} FROM activityLogs
  WHERE profileId = ? ORDER BY sequence`;

// An update keeps the row's sequence, and with it the log's position in the outbox.
const UPSERT_SQL = `
  INSERT INTO activityLogs (profileId, ${COLUMNS.join()})
  VALUES (?, ${COLUMNS.map(() => '?').join()})
  ON CONFLICT (profileId, id) DO UPDATE
  SET ${COLUMNS.map(column => `${column} = excluded.${column}`).join()}`;

export async function readLogs(
  database: SqlDatabase,
  profileId: string,
): Promise<ActivityLog[]> {
  const rows = await database.selectRows<LogRow>({
    sql: SELECT_SQL,
    parameters: [profileId],
  });
  return rows.map(row => ({
    ...row,
    hasUnreadRejection: row.hasUnreadRejection === 1,
    isQueued: row.isQueued === 1,
  }));
}

export function buildLogUpsert(
  profileId: string,
  log: ActivityLog,
): SqlStatement {
  const row: LogRow = {
    ...log,
    hasUnreadRejection: Number(log.hasUnreadRejection),
    isQueued: Number(log.isQueued),
  };
  return {
    sql: UPSERT_SQL,
    parameters: [profileId, ...COLUMNS.map(column => row[column])],
  };
}

export function buildLogDelete(
  profileId: string,
  log: ActivityLog,
): SqlStatement {
  return {
    sql: 'DELETE FROM activityLogs WHERE profileId = ? AND id = ?',
    parameters: [profileId, log.id],
  };
}
