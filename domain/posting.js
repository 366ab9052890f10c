import { HOUR } from './time.js';

/** Posts, comments, questions and answers together. backend/firestore/rules/posting.rules enforces it. */
export const POSTING_LIMIT = { max: 200, per: HOUR };
