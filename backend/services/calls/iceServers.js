import { createHmac } from 'node:crypto';
import { HOUR, SECOND } from '@haatbaat/domain/time.js';

/** Long enough to restart ICE late in a long call. */
const CREDENTIAL_LIFE = 2 * HOUR;

/** The servers in settings. The relay's credentials are those that coturn's `use-auth-secret` checks. */
export function iceServersFor({ settings: { stunUrls, turnUrls, turnSecret }, now }, uid) {
  const servers = stunUrls.length > 0 ? [{ urls: stunUrls }] : [];
  if (turnUrls.length === 0 || !turnSecret) return servers;
  const username = `${Math.floor((now() + CREDENTIAL_LIFE) / SECOND)}:${uid}`;
  const credential = createHmac('sha1', turnSecret).update(username).digest('base64');
  return [...servers, { urls: turnUrls, username, credential }];
}
