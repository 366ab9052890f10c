import { migrate } from '@haatbaat/frontend/src/services/storage/schema.js';
import loadSqlite from 'sql.js';

/** Real SQLite in memory, behind the three methods of expo-sqlite that the app uses. */
export async function openTestDatabase() {
  const sqlite = new (await loadSqlite()).Database();
  return migrate({
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, values) => void sqlite.run(sql, values),
    async getAllAsync(sql, values) {
      const [table] = sqlite.exec(sql, values);
      return (
        table?.values.map((row) =>
          Object.fromEntries(table.columns.map((name, index) => [name, row[index]])),
        ) ?? []
      );
    },
  });
}
