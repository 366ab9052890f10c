// One account's saved data. An entry is `{ value, savedAt, tag, keep }`. `keep` marks what cannot
// be fetched again (a draft, the cart), which is never cleared to make room.
import { createSavedList } from './savedList.js';

const ENTRY = "FROM saved WHERE account = ? AND list = '' AND id = ?";
const BYTES = 'length(CAST(value AS BLOB))';

export function createCache({ database, account, now }) {
  const entries = new Map();
  const listeners = new Set();

  function remember(key, entry) {
    entries.set(key, entry);
    listeners.forEach((listener) => listener(key));
  }

  async function read(key) {
    if (!entries.has(key)) {
      const [row] = await database.getAllAsync(`SELECT value, savedAt, tag, keep ${ENTRY}`, [account, key]);
      if (!entries.has(key)) remember(key, row ? { ...row, value: JSON.parse(row.value) } : null);
    }
    return entries.get(key);
  }

  async function write(key, value, { keep = false, tag = null, savedAt = now() } = {}) {
    remember(key, { value, savedAt, tag, keep });
    await database.runAsync(
      "INSERT OR REPLACE INTO saved (account, list, id, tag, keep, savedAt, value) VALUES (?, '', ?, ?, ?, ?, ?)",
      [account, key, tag, Number(keep), savedAt, JSON.stringify(value)],
    );
  }

  return {
    read,
    write,

    /** The entry if it is in memory: undefined until it has been read, null if there is none. */
    peek: (key) => entries.get(key),

    /** Applies a local change to a saved value, if there is one. Its age stays that of the last fetch. */
    async update(key, change) {
      await read(key);
      const entry = entries.get(key);
      if (entry) await write(key, change(entry.value), { ...entry, tag: null });
    },

    async remove(key) {
      remember(key, null);
      await database.runAsync(`DELETE ${ENTRY}`, [account, key]);
    },

    subscribe(key, onChange) {
      const listener = (changed) => changed === key && onChange();
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    list: (name, options) => createSavedList({ database, account, now }, name, options),

    async clearableBytes() {
      const [{ bytes }] = await database.getAllAsync(
        `SELECT total(${BYTES}) AS bytes FROM saved WHERE account = ? AND NOT keep`,
        [account],
      );
      return bytes;
    },

    /** Drops what was saved longest ago until the rest fits. A list goes whole, so it never has a gap. */
    trim: (maxBytes) =>
      database.runAsync(
        `WITH clearable AS (
           SELECT rowid AS row, iif(list = '', 'entry ' || id, 'list ' || list) AS unit, savedAt, ${BYTES} AS bytes
           FROM saved WHERE account = ? AND NOT keep),
         running AS (
           SELECT unit, sum(sum(bytes)) OVER (ORDER BY max(savedAt) DESC, unit) AS bytes FROM clearable GROUP BY unit)
         DELETE FROM saved WHERE rowid IN (
           SELECT row FROM clearable WHERE unit IN (SELECT unit FROM running WHERE bytes > ?))`,
        [account, maxBytes],
      ),
  };
}
