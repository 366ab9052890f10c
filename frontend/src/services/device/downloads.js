// Pictures and video that can be fetched again, and the copies that pickers and recorders leave behind.
import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { clearVideoCacheAsync, getCurrentVideoCacheSize, setVideoCacheSizeAsync } from 'expo-video';

const MAX_PICTURE_BYTES = 60 * 1024 * 1024;
const MAX_VIDEO_BYTES = 128 * 1024 * 1024;

// expo-image can clear its cache but not measure it. These are its folders on Android and on iOS.
const PICTURE_FOLDERS = ['image_manager_disk_cache', 'com.hackemist.SDImageCache'];
const LEFTOVER_FOLDERS = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'Audio',
  'ExpoAudio',
  'Shared',
];

const foldersNamed = (names) =>
  names.map((name) => new Directory(Paths.cache, name)).filter(({ exists }) => exists);
const bytesIn = (names) => foldersNamed(names).reduce((sum, { size }) => sum + size, 0);
const pictureBytes = () => bytesIn([...PICTURE_FOLDERS, ...LEFTOVER_FOLDERS]);

export const downloadedBytes = async () => pictureBytes() + getCurrentVideoCacheSize();

export async function clearDownloads() {
  foldersNamed(LEFTOVER_FOLDERS).forEach((folder) => folder.delete());
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache(), clearVideoCacheAsync()]);
}

/** Call it before any video plays: the video cache cannot be resized under a player. */
export async function capDownloads() {
  await setVideoCacheSizeAsync(MAX_VIDEO_BYTES);
  if (bytesIn(PICTURE_FOLDERS) > MAX_PICTURE_BYTES) await Image.clearDiskCache();
}
