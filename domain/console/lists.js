import { object } from 'yup';
import { documentId, text } from '../fields.js';
import { groupDigits } from '../money.js';

export const PAGE_SIZE = 50;

/** Firestore counts this many for the price of one read, so no figure costs more as the shop grows. */
export const MAX_COUNTED = 1000;

export const formatCount = (count) => groupDigits(count) + (count === MAX_COUNTED ? '+' : '');

/** The input of a paged list. `after` is the `next` of the page before. */
export const pageSchema = (filters = {}) => object({ after: documentId().optional(), ...filters });

export const searchText = () => text({ max: 100 });

export const PRODUCT_VIEWS = ['onSale', 'low', 'retired'];
