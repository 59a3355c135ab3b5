import type {SqlDatabase} from '../platform/SqlDatabase';

/**
 * Entry N upgrades the schema from `user_version` N to N + 1. Append new
 * entries and never edit a released one. A change to the shape of
 * StudentSnapshot needs an entry that rewrites the stored JSON.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE snapshots (
      profileId TEXT PRIMARY KEY,
      json TEXT NOT NULL
    )`,
    `CREATE TABLE activityLogs (
      sequence INTEGER PRIMARY KEY,
      profileId TEXT NOT NULL,
      id TEXT NOT NULL,
      typeCode TEXT NOT NULL,
      activityDate TEXT NOT NULL,
      clientTime TEXT NOT NULL,
      quantity INTEGER,
      note TEXT,
      coinsAwarded INTEGER NOT NULL,
      syncState TEXT NOT NULL,
      rejectReason TEXT,
      voidReason TEXT,
      hasUnreadRejection INTEGER NOT NULL DEFAULT 0,
      deletedAt TEXT,
      undoRejectReason TEXT,
      isQueued INTEGER NOT NULL,
      UNIQUE (profileId, id)
    )`,
  ],
];

/** Applies each missing migration in a transaction of its own. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await database.selectRows<{user_version: number}>({
    sql: 'PRAGMA user_version',
  });
  let version = row?.user_version ?? 0;
  for (const migration of migrations.slice(version)) {
    version += 1;
    await database.executeTransaction(
      [...migration, `PRAGMA user_version = ${version}`].map(sql => ({sql})),
    );
  }
}
