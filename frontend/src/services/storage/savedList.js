/** Rows of `{ id, position, value }` that are read a page at a time, such as a chat's messages. */
export function createSavedList({ database, account, now }, list, { keep = false } = {}) {
  const MINE = 'FROM saved WHERE account = ? AND list = ?';

  async function select(clause, values) {
    const rows = await database.getAllAsync(`SELECT id, position, value ${MINE} ${clause}`, [
      account,
      list,
      ...values,
    ]);
    return rows.map((row) => ({ ...row, value: JSON.parse(row.value) }));
  }

  return {
    /** Adds or replaces rows, all or none. */
    put: (rows) =>
      database.runAsync(
        `INSERT OR REPLACE INTO saved (account, list, keep, savedAt, id, position, value)
         SELECT ?, ?, ?, ?, value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`,
        [
          account,
          list,
          Number(keep),
          now(),
          JSON.stringify(rows.map((row) => [row.id, row.position ?? 0, row.value])),
        ],
      ),

    get: async (id) => (await select('AND id = ?', [id]))[0] ?? null,

    /** Highest position first. `before` is the last row of the page before. */
    page: ({ before, limit = -1 } = {}) =>
      before
        ? select('AND (position, id) < (?, ?) ORDER BY position DESC, id DESC LIMIT ?', [
            before.position,
            before.id,
            limit,
          ])
        : select('ORDER BY position DESC, id DESC LIMIT ?', [limit]),

    remove: (ids) =>
      database.runAsync(`DELETE ${MINE} AND id IN (SELECT value FROM json_each(?))`, [
        account,
        list,
        JSON.stringify(ids),
      ]),

    clear: () => database.runAsync(`DELETE ${MINE}`, [account, list]),
  };
}
