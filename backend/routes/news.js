import { documentId } from '@haatbaat/domain/fields.js';
import { readerSchema } from '@haatbaat/domain/news/schema.js';
import { pageCursor } from '@haatbaat/domain/pageCursor.js';
import { listNews, readArticle } from '../services/news/read.js';

export default {
  list: {
    access: 'signedIn',
    input: readerSchema.shape({ after: pageCursor() }),
    run: (context, _, input) => listNews(context, input),
  },
  article: {
    access: 'signedIn',
    input: readerSchema.pick(['language']).shape({ newsId: documentId() }),
    run: (context, _, input) => readArticle(context, input),
  },
};
