/** A podcast is a show, and its recordings are its episodes. */
export const MEDIA_KINDS = ['podcast', 'video', 'radio', 'tv'];

export const isLive = (kind) => kind === 'radio' || kind === 'tv';

export const bytesOf = (kbps, seconds) => (kbps * 1000 * seconds) / 8;
