import { choice, documentId, text } from '@haatbaat/domain/fields.js';
import { inAnyLanguage } from '@haatbaat/domain/languages.js';
import { MEDIA_KINDS } from '@haatbaat/domain/media/catalogue.js';
import { episodeSchema, mediaItemSchema } from '@haatbaat/domain/media/schema.js';
import { newsSchema } from '@haatbaat/domain/news/schema.js';
import { pageCursor } from '@haatbaat/domain/pageCursor.js';
import { object } from 'yup';
import * as media from '../../services/media/manage.js';
import { listNewsForOperator, removeNews, saveNews } from '../../services/news/manage.js';
import { action, lookup } from './kinds.js';

const page = (filters) => object({ after: pageCursor(), ...filters });

const saving = (schema, save) =>
  action(schema, save, ({ title }) => ({ subject: inAnyLanguage(title, 'en') }));

/** `title` is only for the audit entry, which outlives the item. */
const removal = (remove, fields) =>
  action(object({ id: documentId(), title: text({ max: 150 }), ...fields }), remove, ({ id, title }) => ({
    subject: title,
    note: id,
  }));

export default {
  news: lookup(page(), listNewsForOperator),
  saveNews: saving(newsSchema, saveNews),
  removeNews: removal((context, { id }) => removeNews(context, id)),

  media: lookup(page({ kind: choice(MEDIA_KINDS) }), media.listMediaForOperator),
  saveMedia: saving(mediaItemSchema, media.saveMediaItem),
  removeMedia: removal((context, { id }) => media.removeMediaItem(context, id)),

  episodes: lookup(page({ showId: documentId() }), media.listEpisodesForOperator),
  saveEpisode: saving(episodeSchema, media.saveEpisode),
  removeEpisode: removal(media.removeEpisode, { showId: documentId() }),
};
