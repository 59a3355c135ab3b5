import initSqlJs from 'sql.js';

import type {SqlDatabase, SqlStatement} from '../../src/platform/SqlDatabase';

interface SqlJsDatabaseOptions {
  /** URL of the sql.js WebAssembly file. Required in a browser only. */
  wasmUrl?: string;
  /** A database file that an earlier `persist` call received. */
  storedBytes?: Uint8Array;
  /** Receives the database file after each committed transaction. */
  persist?: (bytes: Uint8Array) => void | Promise<void>;
}

/** Creates an in-memory SQLite database, for Jest and the browser preview. */
export async function createSqlJsDatabase({
  wasmUrl,
  storedBytes,
  persist,
}: SqlJsDatabaseOptions = {}): Promise<SqlDatabase> {
  const {Database} = await initSqlJs(
    wasmUrl ? {locateFile: () => wasmUrl} : undefined,
  );
  const connection = new Database(storedBytes);

  return {
    async selectRows<Row>({sql, parameters}: SqlStatement) {
      const statement = connection.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
    async executeTransaction(statements) {
      connection.run('BEGIN');
      try {
        statements.forEach(({sql, parameters}) =>
          connection.run(sql, parameters),
        );
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      await persist?.(connection.export());
    },
  };
}
