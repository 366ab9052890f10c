// A notice is `{ kind, text, values, link }`: one of NOTICE_KINDS, the key of a `{ title, body }`
// pair in the locale files with its values, and the path of the screen that it opens.
// A notice about a person names them by id in `from`; their name of the day fills in `{{name}}`.
import { DAY } from '@haatbaat/domain/time.js';
import { translatorFor } from '@haatbaat/domain/translator.js';
import { createdFirst } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';

const KEPT_FOR = 90 * DAY;

export async function pushIn({ notifier }, language, uid, { kind, text, values, link }) {
  const t = await translatorFor(language);
  const [title, body] = [t(`${text}.title`, values), t(`${text}.body`, values)];
  await notifier.notify(uid, { userId: uid, kind, title, body, link });
}

/** Pushes in the member's language, unless they switched that kind off. It never fails its caller. */
export async function pushNotice(context, uid, notice) {
  const { db, notifier, log } = context;
  const { kind, values, from } = notice;
  if (!notifier) return;
  try {
    const paths = [`profiles/${uid}`, `preferences/${uid}`, ...(from ? [`profiles/${from}`] : [])];
    const [profile, preferences, sender] = await readAll(db, paths);
    if (!profile.exists || preferences.get('mutedKinds')?.includes(kind)) return;
    const filled = { ...notice, values: { name: sender?.get('name'), ...values } };
    await pushIn(context, profile.get('language'), uid, filled);
  } catch (error) {
    log.warn('A push was not sent', error);
  }
}

/** Adds to the member's list in the app and pushes, once for each `id`. */
export async function notifyMember(context, uid, { id, values = {}, ...notice }) {
  const { db, now } = context;
  const entry = { ...notice, values, createdAt: new Date(now()), deleteAt: new Date(now() + KEPT_FOR) };
  if (await createdFirst(db.doc(`accounts/${uid}/notices/${id}`).create(entry)))
    await pushNotice(context, uid, entry);
}
