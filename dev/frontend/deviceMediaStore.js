import { keptFilesOf } from '@haatbaat/frontend/src/services/device/keptFiles';
import { randomUUID } from 'expo-crypto';

/** A `MediaStore` that keeps files on this device, where no other member can open them. */
export function createDeviceMediaStore() {
  const files = keptFilesOf('media-store');
  const names = new Map();
  return {
    async upload(file, kind) {
      const name = `${kind}-${randomUUID()}`;
      await files.keep(name, file.uri);
      const url = await files.uriOf(name);
      names.set(url, name);
      return url;
    },
    remove: (url) => files.drop(names.get(url) ?? url.split('/').at(-1)),
  };
}
