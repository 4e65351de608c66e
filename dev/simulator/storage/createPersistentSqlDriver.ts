import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import {createSerialQueue} from '../../../src/redux/createSerialQueue';
import type {SqlStatement, SqlValue} from '../../../src/services/SqlDriver';
import {
  createSqlJsDriver,
  type FakeSqlDriver,
} from '../../fakes/createSqlJsDriver';
import {openJournal} from './openJournal';
import {readPrivateFile, writePrivateFile} from './privateFiles';

const SNAPSHOT_FILE_NAME = 'database.sqlite';

/**
 * Creates a sql.js driver whose every write survives a reload. Exporting a large database is slow,
 * so a write goes to a journal, and a snapshot is exported only when the journal is full.
 */
export async function createPersistentSqlDriver(): Promise<FakeSqlDriver> {
  const [{Database}, snapshot] = await Promise.all([
    initSqlJs({locateFile: () => sqlWasmUrl}),
    readPrivateFile(SNAPSHOT_FILE_NAME),
  ]);
  const database = new Database(new Uint8Array(await snapshot.arrayBuffer()));
  const driver = createSqlJsDriver(database);
  const enqueueCall = createSerialQueue();

  function queryNumber(query: string): number {
    return Number(database.exec(query)[0]?.values[0]?.[0]);
  }

  // The app does not use `application_id`, so it holds the snapshot's index inside the snapshot.
  let journal = openJournal(queryNumber('PRAGMA application_id'));
  database.run('PRAGMA foreign_keys = ON');
  for (const statements of journal.transactions) {
    await driver.executeBatch(statements);
  }

  async function persistTransaction(statements: SqlStatement[]): Promise<void> {
    if (journal.appendTransaction(statements)) {
      return;
    }
    const snapshotIndex = queryNumber('PRAGMA application_id') + 1;
    database.run(`PRAGMA application_id = ${snapshotIndex}`);
    const bytes = database.export() as Uint8Array<ArrayBuffer>;
    // `export` reopens the connection, which resets its pragmas.
    database.run('PRAGMA foreign_keys = ON');
    await writePrivateFile(SNAPSHOT_FILE_NAME, new Blob([bytes]));
    journal = openJournal(snapshotIndex);
  }

  return {
    ...driver,
    executeQuery: <Row>(query: string, params?: SqlValue[]) =>
      enqueueCall(async () => {
        const changeCount = queryNumber('SELECT total_changes()');
        const rows = await driver.executeQuery<Row>(query, params);
        if (queryNumber('SELECT total_changes()') !== changeCount) {
          await persistTransaction([{query, params}]);
        }
        return rows;
      }),
    executeBatch: statements =>
      enqueueCall(async () => {
        await driver.executeBatch(statements);
        await persistTransaction(statements);
      }),
  };
}
