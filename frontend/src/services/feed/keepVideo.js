import { SECOND } from '@haatbaat/domain/time.js';
import { thumbnailOfVideo } from '../device/videoFrame';
import { withDeadline } from '../network/deadline.js';
import { keepFile } from '../session/uploads.js';

const THUMBNAIL_DEADLINE = 10 * SECOND;

export async function keepVideo(session, picked) {
  // A recording may not say how long it is, and one that gives no frame is sent without a thumbnail.
  const video = { ...picked, durationSec: Number.isFinite(picked.durationSec) ? picked.durationSec : 0 };
  const frame = await withDeadline(THUMBNAIL_DEADLINE, () => thumbnailOfVideo(video)).catch(() => null);
  return { ...(await keepFile(session, video)), thumbnail: frame && (await keepFile(session, frame)) };
}
