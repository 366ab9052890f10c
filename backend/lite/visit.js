import { documentId } from '@haatbaat/domain/fields.js';
import { findLanguage } from '@haatbaat/domain/languages.js';
import { findDistrict } from '@haatbaat/domain/places/index.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { hostedOrigin } from '../middleware/origin.js';
import { runRoute } from '../runRoute.js';
import { hasSession } from '../services/lite/sessions.js';
import { readCookie, writeCookie } from './cookie.js';
import { liteTranslatorFor } from './texts.js';

/** A repeated or bracketed name parses as a list or an object, which no page asks for. */
export const textsIn = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => typeof value === 'string'));

/**
 * What every page is handed. The language and district are `l` and `d` in the address, or else the
 * cookie's. A public page is never given the cookie, so it is the same for everybody and can be cached.
 */
export async function openVisit({ context, path }, request, response, { isPublic = false } = {}) {
  const query = textsIn(request.query);
  const cookie = isPublic ? {} : readCookie(request);
  const language = (findLanguage(query.l) ?? findLanguage(cookie.language))?.code;
  const visit = {
    context,
    query,
    cookie,
    language,
    typed: {},
    district: findDistrict(query.d) ?? findDistrict(cookie.districtId),
    t: await liteTranslatorFor(language ?? 'en'),
    today: indianDay(context.now()),
    uid: null,
    call: (route, input) =>
      runRoute(context, visit.uid, route, { language, ...input }, hostedOrigin(request)),
    keep: (changes) => writeCookie(response, path, Object.assign(cookie, changes)),
  };
  return visit;
}

/** Sets `visit.uid` if the cookie holds a session that still stands. */
export async function identifyVisitor(visit) {
  const { context, cookie } = visit;
  if (documentId().isValidSync(cookie.uid) && (await hasSession(context, cookie))) visit.uid = cookie.uid;
}
