import {open} from '@op-engineering/op-sqlite';

import type {SqlDatabase, SqlStatement} from '../SqlDatabase';

const DATABASE_FILE_NAME = 'qandil.sqlite';

export function openSqliteDatabase(): SqlDatabase {
  const connection = open({name: DATABASE_FILE_NAME});

  return {
    async selectRows<Row>({sql, parameters}: SqlStatement) {
      const {rows} = await connection.execute(sql, parameters);
      return rows as Row[];
    },
    async executeTransaction(statements) {
      // executeBatch wraps its commands in one transaction, off the JS thread.
      await connection.executeBatch(
        statements.map(({sql, parameters = []}) => [sql, parameters]),
      );
    },
  };
}
