import type {SqlDriver, SqlStatement} from '../services/SqlDriver';

/** Hides a trip and keeps all its data. Returns false when `tripId` is not a visible trip. */
export async function markTripPendingDelete(
  sql: SqlDriver,
  tripId: string,
): Promise<boolean> {
  const rows = await sql.executeQuery(
    `UPDATE trips SET visibility = 'pendingDelete'
      WHERE id = (SELECT id FROM visible_trips WHERE id = ?) RETURNING id`,
    [tripId],
  );
  return rows.length > 0;
}

/** Reverses `markTripPendingDelete`. A trip that sync has deleted since then stays deleted. */
export function buildTripRestore(tripId: string): SqlStatement {
  return {
    query:
      "UPDATE trips SET visibility = 'visible' WHERE id = ? AND visibility = 'pendingDelete'",
    params: [tripId],
  };
}

export async function listPendingDeleteIds(sql: SqlDriver): Promise<string[]> {
  // The first condition lets SQLite use the partial index `hidden_trips`.
  const rows = await sql.executeQuery<{id: string}>(
    "SELECT id FROM trips WHERE visibility <> 'visible' AND visibility = 'pendingDelete'",
  );
  return rows.map(row => row.id);
}
