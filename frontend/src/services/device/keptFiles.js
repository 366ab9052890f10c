import { Directory, File, Paths } from 'expo-file-system';

/**
 * One account's files that wait to be sent. Pickers leave theirs in the cache folder, which the
 * system may empty, and iOS moves the app's folder on an update, so only names are stored.
 */
export function keptFilesOf(account) {
  const folder = new Directory(Paths.document, 'kept', account);
  const remove = (entry) => entry.exists && entry.delete();
  return {
    async keep(name, uri) {
      folder.create({ intermediates: true, idempotent: true });
      await new File(uri).copy(new File(folder, name));
    },
    uriOf: async (name) => new File(folder, name).uri,
    drop: async (name) => remove(new File(folder, name)),
    dropAll: async () => remove(folder),
  };
}
