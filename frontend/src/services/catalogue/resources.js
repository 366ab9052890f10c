import { applyChanges, EMPTY_COPY, tagsOf } from '@haatbaat/domain/catalogue/copy.js';
import { HOUR, MINUTE } from '@haatbaat/domain/time.js';

/** One key serves every language, so a member who changes language offline still has a catalogue. */
export const catalogueCopy = (language) => ({
  key: 'catalogue/copy',
  freshFor: 10 * MINUTE,
  load: async (session, copy = EMPTY_COPY) =>
    applyChanges(
      copy,
      await session.call('catalogue.changes', { language, ...tagsOf(copy) }, { repeatable: true }),
    ),
});

export const productDetails = (productId, language) => ({
  key: `catalogue/product/${productId}/${language}`,
  route: 'catalogue.product',
  input: { productId, language },
});

export const recommendations = ({ stateId, districtId, crops }) => ({
  key: `catalogue/recommended/${districtId}/${crops}`,
  route: 'catalogue.recommended',
  input: { stateId, districtId, crops },
  freshFor: 6 * HOUR,
});
