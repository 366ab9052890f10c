// Firebase Hosting passes on only a cookie named __session, so that one holds all that a phone remembers.
import { createHash, timingSafeEqual } from 'node:crypto';
import { AppError } from '@haatbaat/domain/errors.js';
import { DAY } from '@haatbaat/domain/time.js';

const NAME = '__session';
const FIELDS = ['language', 'districtId', 'secret', 'uid', 'phone', 'codeSentAt'];
const WELL_FORMED = /^[\w-]{0,64}(\.[\w-]{0,64})*$/;

export function readCookie(request) {
  const text = String(request.cookies[NAME] ?? '');
  const values = WELL_FORMED.test(text) ? text.split('.') : [];
  return Object.fromEntries(FIELDS.map((field, index) => [field, values[index] ?? '']));
}

export function writeCookie(response, path, cookie) {
  const options = { path, httpOnly: true, sameSite: 'lax', secure: response.req.secure, maxAge: 365 * DAY };
  response.cookie(NAME, FIELDS.map((field) => cookie[field]).join('.'), options);
}

const digest = (text) => createHash('sha256').update(text).digest();

/** Gecko 48 knows neither SameSite nor an Origin on forms, so each post must show that it read our page. */
export const formTokenOf = ({ secret }) => digest(`form:${secret}`).toString('base64url', 0, 18);

export function checkFormToken(cookie, token = '') {
  if (!cookie.secret || !timingSafeEqual(digest(token), digest(formTokenOf(cookie)))) {
    throw new AppError('lite/form-expired');
  }
}
