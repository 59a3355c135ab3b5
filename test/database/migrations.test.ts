import {createSqlJsDatabase} from '../../dev/fakes/createSqlJsDatabase';
import {migrateDatabase, MIGRATIONS} from '../../src/database/migrations';
import {readStudentData} from '../../src/database/studentDataRepository';

const VERSION_QUERY = {sql: 'PRAGMA user_version'};

test('an empty database is migrated to the latest version', async () => {
  const database = await createSqlJsDatabase();

  await migrateDatabase(database);

  expect(await database.selectRows(VERSION_QUERY)).toEqual([
    {user_version: MIGRATIONS.length},
  ]);
});

test('a log stored by version 1 is read after later migrations', async () => {
  const database = await createSqlJsDatabase();
  await migrateDatabase(database, MIGRATIONS.slice(0, 1));
  await database.executeTransaction([
    {
      sql: `INSERT INTO activityLogs
        (profileId, id, typeCode, activityDate, clientTime, coinsAwarded, syncState, isQueued)
        VALUES ('amina', 'log-1', 'fajr', '2027-02-19', '2027-02-19T05:10:00+07:00', 10, 'pending', 1)`,
    },
  ]);

  await migrateDatabase(database, [
    ...MIGRATIONS,
    ['ALTER TABLE activityLogs ADD COLUMN added TEXT'],
  ]);

  expect((await readStudentData(database, 'amina')).logs).toMatchObject([
    {id: 'log-1', typeCode: 'fajr', coinsAwarded: 10, isQueued: true},
  ]);
});

test('a failed migration is rolled back, so that its correction can run', async () => {
  const database = await createSqlJsDatabase();
  const createTableSql = 'CREATE TABLE added (id TEXT)';
  await expect(
    migrateDatabase(database, [[createTableSql, 'INVALID SQL']]),
  ).rejects.toThrow('syntax error');

  await migrateDatabase(database, [[createTableSql]]);

  expect(await database.selectRows(VERSION_QUERY)).toEqual([{user_version: 1}]);
});
