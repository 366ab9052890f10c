import { formatDuration } from '@haatbaat/domain/dates.js';
import { formatSize } from '@haatbaat/domain/files.js';
import { bytesOf } from '@haatbaat/domain/media/catalogue.js';

const SECONDS_PER_HOUR = 3600;
const NO_BREAK_SPACE = '\u00a0';

export const KIND_LOOKS = {
  podcast: { icon: 'mic', tone: 'good' },
  video: { icon: 'videocam', tone: 'info' },
  radio: { icon: 'radio', tone: 'warn' },
  tv: { icon: 'tv', tone: 'danger' },
};

/** What it takes from the data pack, or nothing if the operator gave no bitrate. */
export function dataCost(t, { kbps, durationSec }) {
  if (!kbps) return null;
  const size = formatSize(bytesOf(kbps, durationSec ?? SECONDS_PER_HOUR)).replace(' ', NO_BREAK_SPACE);
  return durationSec ? size : t('media.perHour', { size });
}

export const factLine = (...facts) => facts.filter(Boolean).join(' · ');

export const lengthAndCost = (t, item) =>
  factLine(item.durationSec && formatDuration(item.durationSec), dataCost(t, item));

export const trackLook = ({ live }) => KIND_LOOKS[live ? 'radio' : 'podcast'];
