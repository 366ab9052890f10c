import { boolean, object } from 'yup';
import { digits, documentId, phone } from '../fields.js';
import { replyLanguage } from '../text/fields.js';
import { MINUTE, SECOND } from '../time.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const MAX_WRONG_CODES = 5;
export const LOCK_TIME = 15 * MINUTE;
export const RESEND_GAP = 30 * SECOND;
export const MAX_CODES_A_DAY = 10;

export const phoneSchema = object({ phone: phone() });
export const codeRequestSchema = phoneSchema.shape({ language: replyLanguage() });
export const codeSchema = phoneSchema.shape({
  code: digits(CODE_LENGTH),
  signOutOthers: boolean(),
  // Random, and known only to the phone that sends it, which may then repeat the request.
  repeatSecret: documentId().uuid().optional(),
});
