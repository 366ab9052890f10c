import { MAX_PAGES } from '@haatbaat/domain/catalogue/cards.js';
import { choice, documentId, text } from '@haatbaat/domain/fields.js';
import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { profileSchema } from '@haatbaat/domain/profile/schema.js';
import { array, object } from 'yup';
import { readChanges, readProduct } from '../services/catalogue/browse.js';
import { readRecommendations } from '../services/catalogue/recommendations.js';

const language = choice(LANGUAGE_CODES);
const tag = text({ max: 20 });

export default {
  changes: {
    access: 'signedIn',
    input: object({ language, pageTags: array(tag).max(MAX_PAGES).default([]), soldOutTag: tag }),
    run: (context, _, input) => readChanges(context, input),
  },
  product: {
    access: 'signedIn',
    input: object({ productId: documentId(), language }),
    run: (context, _, input) => readProduct(context, input),
  },
  recommended: {
    access: 'member',
    // These come from the phone, whose profile may have an edit that is still on its way.
    input: profileSchema.pick(['stateId', 'districtId', 'crops']),
    run: (context, { uid }, input) => readRecommendations(context, uid, input),
  },
};
