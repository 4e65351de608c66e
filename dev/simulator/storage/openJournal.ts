import type {SqlStatement} from '../../../src/services/SqlDriver';

const KEY_PREFIX = 'simulator:journal:';
// Browsers give localStorage at least 2.5 million characters, which the settings share.
const MAX_CHARACTER_COUNT = 2_000_000;

interface Journal {
  /** The transactions that were stored when the journal was opened, in order. */
  transactions: SqlStatement[][];
  /** Returns false, and stores nothing, when the journal is full. */
  appendTransaction(statements: SqlStatement[]): boolean;
}

/**
 * Opens the log of the transactions that follow snapshot `snapshotIndex`, and removes the logs of
 * other snapshots. It uses localStorage, because only a synchronous write survives an immediate reload.
 */
export function openJournal(snapshotIndex: number): Journal {
  const prefix = `${KEY_PREFIX}${snapshotIndex}:`;
  const entries: string[] = [];
  for (const [key, json] of Object.entries<string>(localStorage)) {
    if (key.startsWith(prefix)) {
      entries[Number(key.slice(prefix.length))] = json;
    } else if (key.startsWith(KEY_PREFIX)) {
      localStorage.removeItem(key);
    }
  }
  let entryCount = entries.length;
  let characterCount = entries.join('').length;

  return {
    transactions: entries.map(json => JSON.parse(json)),
    appendTransaction(statements) {
      const json = JSON.stringify(statements);
      characterCount += json.length;
      if (characterCount > MAX_CHARACTER_COUNT) {
        return false;
      }
      localStorage.setItem(prefix + entryCount, json);
      entryCount += 1;
      return true;
    },
  };
}
