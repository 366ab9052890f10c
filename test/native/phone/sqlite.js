import { setImmediate as nextTurn } from 'node:timers/promises';
import { openTestDatabase } from '../../support/sqlite.js';

/** Real SQLite. As on a phone's threads, a write may overtake the one before it. */
export async function openDatabaseAsync() {
  const database = await openTestDatabase();
  let writes = 0;
  return {
    ...database,
    async runAsync(sql, values) {
      if (writes++ % 2 === 0) await nextTurn();
      return database.runAsync(sql, values);
    },
  };
}
