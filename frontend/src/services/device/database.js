import { openDatabaseAsync } from 'expo-sqlite';
import { migrate } from '../storage/schema.js';

export async function openDatabase() {
  const database = await migrate(await openDatabaseAsync('haatbaat.db'));
  let last = Promise.resolve();

  // A phone runs statements on a pool of threads, where an older draft could overtake a newer one.
  const inOrder = (method) => (sql, values) => {
    const run = () => database[method](sql, values);
    return (last = last.then(run, run));
  };
  return { runAsync: inOrder('runAsync'), getAllAsync: inOrder('getAllAsync') };
}
