import { cutText } from '@haatbaat/domain/text/length.js';
import { emptyState, lookup } from './blocks.js';

const MAX_LENGTH = 30;

export const searchedFor = ({ query }) => cutText(query.q?.trim() ?? '', MAX_LENGTH);

/** It goes below the list: a box that has the focus would swallow the number keys. */
export function searchBox(visit, page, label, hidden) {
  const field = { name: 'q', label, value: searchedFor(visit), maxLength: MAX_LENGTH, key: '#' };
  return lookup(page, visit.t('common.search'), [field], hidden);
}

export const noMatch = (t) => emptyState(t('common.noMatch'), t('common.noMatchHint'));
