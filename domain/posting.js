import { HOUR } from './time.js';

/** For posts and comments together (posting.rules), and for questions and for answers (their routes). */
export const POSTING_LIMIT = { max: 200, per: HOUR };
