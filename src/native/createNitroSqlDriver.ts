import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type {SqlDriver, SqlValue} from '../services/SqlDriver';
import {omitEmptyParams} from './conversions';

/** In Library/Application Support, as `RNNitroSQLite_DatabaseLocation` in Info.plist selects. */
const DATABASE_NAME = 'rhumb.sqlite';

function openNitroConnection(): NitroSQLiteConnection {
  try {
    return open({name: DATABASE_NAME});
  } catch (error) {
    // The native connection outlives a JavaScript reload during development.
    if (!String(error).includes('is already open')) {
      throw error;
    }
    NitroSQLite.native.close(DATABASE_NAME);
    return open({name: DATABASE_NAME});
  }
}

/** Uses only asynchronous calls, which the library queues. A synchronous one throws while any is pending. */
export function createNitroSqlDriver(): SqlDriver {
  let connection: NitroSQLiteConnection | undefined;

  function getConnection(): NitroSQLiteConnection {
    connection ??= openNitroConnection();
    return connection;
  }

  return {
    async openConnection() {
      getConnection();
    },
    async executeQuery<Row>(query: string, params?: SqlValue[]) {
      const {rows} = await getConnection().executeAsync(query, params);
      return rows._array as Row[];
    },
    async executeBatch(statements) {
      // The library rejects an empty batch.
      if (statements.length > 0) {
        await getConnection().executeBatchAsync(
          statements.map(omitEmptyParams),
        );
      }
    },
  };
}
