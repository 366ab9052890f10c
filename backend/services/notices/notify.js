// A notice is `{ kind, text, values, link }`: one of NOTICE_KINDS, the key of a `{ title, body }`
// pair in the locale files with its values, and the path of the screen that it opens.
// A notice about a person names them by id in `from`; their name of the day fills in `{{name}}`.
import { DAY } from '@haatbaat/domain/time.js';
import { translatorFor } from '@haatbaat/domain/translator.js';
import { createdFirst } from '../store/conflicts.js';
import { readAll } from '../store/pages.js';

const KEPT_FOR = 90 * DAY;

/** Pushes in the member's language, unless they switched that kind off. It never fails its caller. */
export async function pushNotice({ db, notifier, log }, uid, { kind, text, values, from, link }) {
  if (!notifier) return;
  try {
    const paths = [`profiles/${uid}`, `preferences/${uid}`, ...(from ? [`profiles/${from}`] : [])];
    const [profile, preferences, sender] = await readAll(db, paths);
    if (!profile.exists || preferences.get('mutedKinds')?.includes(kind)) return;
    const t = await translatorFor(profile.get('language'));
    const filling = { name: sender?.get('name'), ...values };
    await notifier.notify(uid, {
      userId: uid,
      kind,
      title: t(`${text}.title`, filling),
      body: t(`${text}.body`, filling),
      link,
    });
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
