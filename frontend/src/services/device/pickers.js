import { rejectAs } from '@haatbaat/domain/errors.js';
import { checkFileSize } from '@haatbaat/domain/files.js';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { sizeOfFile } from './fileSize';
import { pickFrom } from './photos.js';

// The picker reports milliseconds on a phone and seconds in a browser.
const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : 1000;

async function checkedSize(uri, reported) {
  const sizeBytes = reported ?? (await sizeOfFile(uri));
  checkFileSize(sizeBytes);
  return sizeBytes;
}

/** A video from `gallery` or `camera`, or null if the member backed out. */
export async function pickVideo(source = 'gallery') {
  const [asset] = await pickFrom(source, { mediaTypes: ['videos'] });
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'video.mp4',
    mimeType: asset.mimeType ?? 'video/mp4',
    sizeBytes: await checkedSize(asset.uri, asset.fileSize),
    width: asset.width,
    height: asset.height,
    durationSec: Math.round((asset.duration ?? 0) / DURATION_UNITS_PER_SECOND),
  };
}

/** Any file, or null if the member backed out. */
export async function pickDocument() {
  const { assets } = await getDocumentAsync({ base64: false }).catch(rejectAs('file/unreadable'));
  if (!assets) return null;
  const [{ uri, name, mimeType, size }] = assets;
  return {
    uri,
    name,
    mimeType: mimeType || 'application/octet-stream',
    sizeBytes: await checkedSize(uri, size),
  };
}
