import { isStanding } from '../feed/audience.js';
import { readMemberCards } from '../profile/members.js';
import { newestFirst } from '../store/newestFirst.js';
import { countOf, readAll } from '../store/pages.js';
import { recordOf } from '../store/plain.js';
import { targetPath } from './targets.js';

const PAGE_SIZE = 30;

const reportsThatAre = ({ db }, status) => db.collection('reports').where('status', '==', status);

function contentOf(kind, stored) {
  if (kind === 'member' || !isStanding(stored)) return null;
  const { title, text, body, photos = [], photoUrl, video, voiceUrl, hidden = false } = stored.data();
  const photoUrls = [...photos.map(({ url }) => url), photoUrl].filter(Boolean);
  return { title, text: text ?? body ?? '', photoUrls, videoUrl: video?.url, voiceUrl, hidden };
}

export const countOpenReports = (context) => countOf(reportsThatAre(context, 'open'));

/** A page of reports, the latest first. `content` is null for a member, and for what its author has deleted. */
export async function listReports(context, { status = 'open', after } = {}) {
  const { documents, next } = await newestFirst([reportsThatAre(context, status)], {
    by: 'changedAt',
    size: PAGE_SIZE,
    after,
  });
  const reports = documents.map(recordOf);
  const [targets, members] = await Promise.all([
    readAll(context.db, reports.map(targetPath)),
    readMemberCards(
      context,
      reports.map(({ authorId }) => authorId),
    ),
  ]);
  const items = reports.map((report, index) => ({
    ...report,
    content: contentOf(report.kind, targets[index]),
  }));
  return { items, members, next };
}
