import { array, object } from 'yup';
import { choice, fault, text } from '../fields.js';
import { LANGUAGE_CODES } from '../languages.js';
import { optionalId, title, webAddress } from '../media/fields.js';
import { knownState } from '../places/fields.js';
import { STATES } from '../places/index.js';
import { translations } from '../text/fields.js';

const MAX_NEWS_BODY = 6000;

const matchesTitles = (bodies, { parent }) =>
  LANGUAGE_CODES.every((code) => Boolean(bodies[code]) === Boolean(parent.title?.[code]));

/** With no `stateIds` it is for all of India. */
export const newsSchema = object({
  id: optionalId(),
  title: title(),
  body: translations({ max: MAX_NEWS_BODY, multiline: true }).test(
    'paired',
    fault('news/half-written'),
    matchesTitles,
  ),
  stateIds: array(knownState()).default([]).max(STATES.length),
  source: text({ max: 80 }),
  thumbUrl: webAddress(),
});

export const readerSchema = object({ language: choice(LANGUAGE_CODES), stateId: knownState() });
