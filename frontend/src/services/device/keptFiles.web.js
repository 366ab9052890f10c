import { AppError } from '@haatbaat/domain/errors.js';

/** One account's files that wait to be sent, in Cache Storage: an object URL dies with its page. */
export function keptFilesOf(account) {
  const folder = `kept-${account}`;
  const objectUrls = new Map();
  return {
    async keep(name, uri) {
      const blob = await (await fetch(uri)).blob();
      await (await caches.open(folder)).put(`/${name}`, new Response(blob));
    },
    async uriOf(name) {
      const kept = await caches.match(`/${name}`, { cacheName: folder });
      if (!kept) throw new AppError('file/unreadable');
      if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(await kept.blob()));
      return objectUrls.get(name);
    },
    async drop(name) {
      URL.revokeObjectURL(objectUrls.get(name));
      await (await caches.open(folder)).delete(`/${name}`);
    },
    dropAll: () => caches.delete(folder),
  };
}
