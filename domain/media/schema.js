import { object } from 'yup';
import { choice, documentId, fault, wholeNumber } from '../fields.js';
import { LANGUAGE_CODES } from '../languages.js';
import { translations } from '../text/fields.js';
import { MEDIA_KINDS } from './catalogue.js';
import { optionalId, title, webAddress } from './fields.js';

/** A figure that the operator may not know. Members see a data cost only where one is given. */
const ifKnown = (max) =>
  wholeNumber({ min: 1, max })
    .transform((value, typed) => (typed === '' ? null : value))
    .notRequired()
    .default(null);

const streamUrl = () => webAddress().required(fault('field/required'));

const described = {
  id: optionalId(),
  title: title(),
  durationSec: ifKnown(12 * 3600),
  kbps: ifKnown(20000),
};

/** A podcast, video, radio station or TV channel. `language` is the one spoken in it. */
export const mediaItemSchema = object({
  ...described,
  kind: choice(MEDIA_KINDS),
  language: choice(LANGUAGE_CODES),
  description: translations({ max: 300, multiline: true }),
  thumbUrl: webAddress(),
  streamUrl: webAddress().when('kind', ([kind], optional) => (kind === 'podcast' ? optional : streamUrl())),
});

export const episodeSchema = object({ ...described, showId: documentId(), streamUrl: streamUrl() });
