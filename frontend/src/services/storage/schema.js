// The phone's SQLite schema. Never edit a step that has been released: add one.
const STEPS = [
  `CREATE TABLE saved (
     account TEXT NOT NULL, list TEXT NOT NULL, id TEXT NOT NULL, position REAL NOT NULL DEFAULT 0,
     tag TEXT, keep INTEGER NOT NULL, savedAt INTEGER NOT NULL, value TEXT NOT NULL,
     PRIMARY KEY (account, list, id));
   CREATE INDEX saved_in_order ON saved (account, list, position, id);
   CREATE TABLE outbox (
     turn INTEGER PRIMARY KEY AUTOINCREMENT, account TEXT NOT NULL, id TEXT NOT NULL, item TEXT NOT NULL,
     UNIQUE (account, id));`,
];

export async function migrate(database) {
  // Deleted rows would otherwise stay readable in the file after a sign-out.
  await database.execAsync('PRAGMA secure_delete = ON');
  const [{ user_version: version }] = await database.getAllAsync('PRAGMA user_version', []);
  for (const [index, step] of STEPS.entries()) {
    if (index >= version)
      await database.execAsync(`BEGIN; ${step} PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
  return database;
}
