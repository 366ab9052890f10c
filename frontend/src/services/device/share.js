import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareText = (message) => Share.share({ message });

/** Offers a file on this phone to other apps, as a copy that carries the file's own name. */
export async function shareFile({ uri, name, mimeType }) {
  const folder = new Directory(Paths.cache, 'Shared');
  if (folder.exists) folder.delete();
  folder.create();
  // The name may come from another member, so it must not be able to leave the folder.
  const copy = new File(folder, name.replace(/[^\p{L}\p{M}\p{N}.-]|^\.|^$/gu, '_'));
  await new File(uri).copy(copy);
  await shareAsync(copy.uri, { mimeType, dialogTitle: name });
}
