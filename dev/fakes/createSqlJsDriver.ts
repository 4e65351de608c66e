import type {Database} from 'sql.js';
import type {SqlDriver, SqlStatement} from '../../src/services/SqlDriver';

export type StorageFault = 'none' | 'full' | 'unavailable';

export interface FakeSqlDriver extends SqlDriver {
  /** `full` fails every write, and `unavailable` fails every call. */
  setStorageFault(fault: StorageFault): void;
}

export function createSqlJsDriver(database: Database): FakeSqlDriver {
  let storageFault: StorageFault = 'none';

  function runStatement<Row>({query, params}: SqlStatement): Row[] {
    if (storageFault === 'unavailable') {
      throw new Error('unable to open database file');
    }
    if (
      storageFault === 'full' &&
      /^\s*(INSERT|UPDATE|DELETE|CREATE)/.test(query)
    ) {
      throw new Error('database or disk is full');
    }
    const statement = database.prepare(query, params);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    openConnection: () => Promise.resolve(),
    executeQuery: async (query, params) => runStatement({query, params}),
    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(runStatement);
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
    setStorageFault(fault) {
      storageFault = fault;
    },
  };
}
