export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** An open SQLite database. */
export interface SqlDatabase {
  /** Runs one read statement. `Row` describes the selected columns. */
  selectRows<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Runs `statements` in order. Either all of them are committed or none. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}
