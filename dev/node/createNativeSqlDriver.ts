import Database from 'libsql';
import {setImmediate as waitForNextTask} from 'node:timers/promises';
import type {SqlDriver, SqlStatement} from '../../src/services/SqlDriver';

/**
 * Native SQLite for command-line tools; `node --jitless` cannot run sql.js, which is WebAssembly.
 * As on the phone, each call prepares its statement anew and resolves in a later task.
 */
export function createNativeSqlDriver(path = ':memory:'): SqlDriver {
  const database = new Database(path);

  function runStatement<Row>({query, params = []}: SqlStatement): Row[] {
    const statement = database.prepare(query);
    if (statement.columns().length > 0) {
      return statement.all(params) as Row[];
    }
    statement.run(params);
    return [];
  }

  const runTransaction = database.transaction((statements: SqlStatement[]) =>
    statements.forEach(runStatement),
  );

  return {
    openConnection: () => Promise.resolve(),
    async executeQuery(query, params) {
      await waitForNextTask();
      return runStatement({query, params});
    },
    async executeBatch(statements) {
      await waitForNextTask();
      runTransaction(statements);
    },
  };
}
