// One notice for many members. A query is billed by what it finds, so it looks for the exceptions.
import { chunk } from '@haatbaat/domain/chunk.js';
import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { countOf } from '../store/pages.js';
import { pushIn, pushNotice } from './notify.js';

// The most that Firestore takes in one `in`.
const IDS_A_QUERY = 30;

/** `[uid, language]` of each member who has a profile and has not switched this kind off. */
async function audienceAmong({ db }, uids, kind, usualLanguage) {
  const among = (name) => db.collection(name).where(FieldPath.documentId(), 'in', uids);
  const [muted, usual] = await Promise.all([
    among('preferences').where('mutedKinds', 'array-contains', kind).select().get(),
    countOf(among('profiles').where('language', '==', usualLanguage)),
  ]);
  const members =
    usual === uids.length
      ? uids.map((uid) => [uid, usualLanguage])
      : (await among('profiles').select('language').get()).docs.map((one) => [one.id, one.get('language')]);
  return members.filter(([uid]) => !muted.docs.some(({ id }) => id === uid));
}

/** As pushNotice, for a notice with no `from`. It reads least where everybody has `usualLanguage`. */
export async function pushToMany(context, uids, notice, usualLanguage = 'en') {
  const warn = (error) => context.log.warn('A push was not sent', error);
  async function pushToSome(some) {
    if (some.length === 1) return pushNotice(context, some[0], notice);
    const audience = await audienceAmong(context, some, notice.kind, usualLanguage);
    return pMap(audience, ([uid, language]) => pushIn(context, language, uid, notice).catch(warn));
  }
  for (const some of chunk(uids, IDS_A_QUERY)) await pushToSome(some).catch(warn);
}
