import type {StudentSnapshot} from '../domain/studentData';
import type {SqlDatabase, SqlStatement} from '../platform/SqlDatabase';

export async function readSnapshot(
  database: SqlDatabase,
  profileId: string,
): Promise<StudentSnapshot | null> {
  const [row] = await database.selectRows<{json: string}>({
    sql: 'SELECT json FROM snapshots WHERE profileId = ?',
    parameters: [profileId],
  });
  return row ? JSON.parse(row.json) : null;
}

export function buildSnapshotUpsert(
  profileId: string,
  snapshot: StudentSnapshot,
): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO snapshots (profileId, json) VALUES (?, ?)',
    parameters: [profileId, JSON.stringify(snapshot)],
  };
}
