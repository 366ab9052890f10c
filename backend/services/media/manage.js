// The operator's side. Input has passed `mediaItemSchema` or `episodeSchema`.
import { AppError } from '@haatbaat/domain/errors.js';
import { withoutGaps } from '@haatbaat/domain/media/fields.js';
import { deleteAll } from '../store/pages.js';
import { pageOfPublished, publish, readPublished } from './published.js';
import { episodesOf, mediaIn } from './read.js';

export const saveMediaItem = (context, item) =>
  publish(context, mediaIn(context), {
    ...item,
    title: withoutGaps(item.title),
    description: withoutGaps(item.description),
  });

export async function removeMediaItem(context, id) {
  await deleteAll(episodesOf(context, id));
  await mediaIn(context).doc(id).delete();
}

export const listMediaForOperator = (context, { kind, after }) =>
  pageOfPublished(mediaIn(context).where('kind', '==', kind), { after });

export async function saveEpisode(context, { showId, ...episode }) {
  const show = await readPublished(mediaIn(context), showId);
  if (show.kind !== 'podcast') throw new AppError('input/invalid', { field: 'showId' });
  return publish(context, episodesOf(context, showId), { ...episode, title: withoutGaps(episode.title) });
}

export async function removeEpisode(context, { showId, id }) {
  await episodesOf(context, showId).doc(id).delete();
}

export const listEpisodesForOperator = (context, { showId, after }) =>
  pageOfPublished(episodesOf(context, showId), { after });
