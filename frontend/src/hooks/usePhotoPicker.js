import { AppError } from '@haatbaat/domain/errors.js';
import { useEffect } from 'react';
import { useT } from '../i18n/language.js';
import { compressPhoto, pickPhotos, recoverPhotos } from '../services/device/photos.js';
import { keepFile } from '../services/session/uploads.js';
import { useDevice } from '../stores/device.js';
import { choose } from '../stores/feedback.js';
import { useAction } from './useAction.js';
import { useLatest } from './useLatest.js';
import { useSession } from './useSession.js';

const WAITING_FORM = 'photo-picker';

/**
 * `pick(source?)` asks for camera or gallery and hands `onPicked` compressed, kept files, each with
 * a kept `thumbnail` if asked. `name` tells this form from others, so that a photo finds its way
 * back if Android closes the app while the camera is open. Show `error` with ErrorNotice.
 */
export function usePhotoPicker({ name, max = 1, size, withThumbnail = false, onPicked }) {
  const t = useT();
  const session = useSession();
  const latestOnPicked = useLatest(onPicked);

  async function prepare(asset) {
    const photo = await compressPhoto(asset, size ?? (useDevice.getState().dataSaver ? 'dataSaver' : 'full'));
    const kept = await keepFile(session, photo);
    return withThumbnail
      ? { ...kept, thumbnail: await keepFile(session, await compressPhoto(photo, 'thumbnail')) }
      : kept;
  }

  const take = useAction(async (getAssets) => {
    await session.cache.write(WAITING_FORM, name);
    const assets = await getAssets().finally(() => session.cache.remove(WAITING_FORM));
    const photos = [];
    // One at a time: four decoded camera photos do not fit in a cheap phone's memory.
    for (const asset of assets.slice(0, max)) photos.push(await prepare(asset));
    if (photos.length > 0) await latestOnPicked.current(photos);
    if (assets.length > max) throw new AppError('field/too-many', { max });
  });

  const latestTake = useLatest(take.run);
  useEffect(() => {
    session.cache
      .read(WAITING_FORM)
      .then((entry) => entry?.value === name && latestTake.current(recoverPhotos));
  }, [session, name, latestTake]);

  const askSource = () =>
    choose({
      title: t('common.addPhoto'),
      options: [
        { value: 'camera', icon: 'camera-outline', label: t('common.camera') },
        { value: 'gallery', icon: 'images-outline', label: t('common.gallery') },
      ],
    });

  async function pick(source) {
    const from = source ?? (await askSource());
    if (from) await take.run(() => pickPhotos(from, max));
  }
  return { pick, busy: take.busy, error: take.error };
}
