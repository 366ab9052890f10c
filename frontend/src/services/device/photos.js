import { AppError } from '@haatbaat/domain/errors.js';
import { PHOTO_SIZES, shrinkToFit } from '@haatbaat/domain/files.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { sizeOfFile } from './fileSize';

const SOURCES = {
  camera: {
    ask: ImagePicker.requestCameraPermissionsAsync,
    launch: ImagePicker.launchCameraAsync,
    refusal: 'permission/camera',
  },
  gallery: {
    ask: ImagePicker.requestMediaLibraryPermissionsAsync,
    launch: ImagePicker.launchImageLibraryAsync,
    refusal: 'permission/photos',
  },
};

/** The picker's assets from `camera` or `gallery`, or none if the member backed out. */
export async function pickFrom(source, options) {
  const { ask, launch, refusal } = SOURCES[source];
  if (!(await ask()).granted) throw new AppError(refusal);
  const result = await launch(options).catch((cause) => {
    // Before Android 10, opening the camera also asks for storage.
    const refused = cause.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw new AppError(refused ? 'permission/photos' : 'file/unreadable', {}, { cause });
  });
  return result.assets ?? [];
}

export const pickPhotos = (source, max = 1) =>
  pickFrom(source, { mediaTypes: ['images'], allowsMultipleSelection: max > 1, selectionLimit: max });

/** What was picked while Android had closed the app to make room for the camera. */
export const recoverPhotos = async () => (await ImagePicker.getPendingResultAsync())?.assets ?? [];

/** A JPEG at one of PHOTO_SIZES. Saving it anew also drops the place and time that a camera records. */
export async function compressPhoto({ uri }, size) {
  const { edge, quality } = PHOTO_SIZES[size];
  const editor = ImageManipulator.manipulate(uri);
  const held = [editor];
  try {
    // Measured after decoding, because a picker's width and height may ignore the photo's rotation.
    held.push(await editor.renderAsync());
    const side = shrinkToFit(held.at(-1), edge);
    if (side) held.push(await editor.resize(side).renderAsync());
    const saved = await held.at(-1).saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const { width, height } = saved;
    return {
      uri: saved.uri,
      width,
      height,
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: await sizeOfFile(saved.uri),
    };
  } catch (cause) {
    throw new AppError('file/unreadable', {}, { cause });
  } finally {
    held.forEach((object) => object.release());
  }
}
