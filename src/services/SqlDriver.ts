export type SqlValue = string | number | null;

/** Exactly one SQL statement, with positional parameters. */
export interface SqlStatement {
  query: string;
  params?: SqlValue[];
}

/** One SQLite connection. Calls run in order, off the JavaScript thread. */
export interface SqlDriver {
  /** Does nothing when the connection is already open. */
  openConnection(): Promise<void>;
  executeQuery<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
