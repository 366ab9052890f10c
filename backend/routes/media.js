import { choice, documentId } from '@haatbaat/domain/fields.js';
import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { MEDIA_KINDS } from '@haatbaat/domain/media/catalogue.js';
import { pageCursor } from '@haatbaat/domain/pageCursor.js';
import { object } from 'yup';
import { listEpisodes, listMedia, readMediaItem } from '../services/media/read.js';

const language = choice(LANGUAGE_CODES);

export default {
  list: {
    access: 'signedIn',
    input: object({
      kind: choice(MEDIA_KINDS),
      spoken: language.notRequired(),
      language,
      after: pageCursor(),
    }),
    run: (context, _, input) => listMedia(context, input),
  },
  item: {
    access: 'signedIn',
    input: object({ itemId: documentId(), language }),
    run: (context, _, input) => readMediaItem(context, input),
  },
  episodes: {
    access: 'signedIn',
    input: object({ showId: documentId(), language, after: pageCursor() }),
    run: (context, _, input) => listEpisodes(context, input),
  },
};
