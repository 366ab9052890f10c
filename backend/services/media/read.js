import { inAnyLanguage } from '@haatbaat/domain/languages.js';
import { withoutGaps } from '@haatbaat/domain/media/fields.js';
import { pageOfPublished, readPublished } from './published.js';

export const mediaIn = ({ db }) => db.collection('media');
export const episodesOf = (context, showId) => mediaIn(context).doc(showId).collection('episodes');

const cardIn = (language) => (item) =>
  withoutGaps({
    ...item,
    title: inAnyLanguage(item.title, language),
    description: inAnyLanguage(item.description, language),
  });

/** One kind of media, worded in `language`. `spoken` keeps only what is in that language. */
export function listMedia(context, { kind, spoken, language, after }) {
  const ofKind = mediaIn(context).where('kind', '==', kind);
  return pageOfPublished(spoken ? ofKind.where('language', '==', spoken) : ofKind, {
    after,
    present: cardIn(language),
  });
}

export const readMediaItem = async (context, { itemId, language }) =>
  cardIn(language)(await readPublished(mediaIn(context), itemId));

/** A page of episodes, with their `show`. */
export async function listEpisodes(context, { showId, language, after }) {
  const [show, page] = await Promise.all([
    readMediaItem(context, { itemId: showId, language }),
    pageOfPublished(episodesOf(context, showId), { after, present: cardIn(language) }),
  ]);
  return { show, ...page };
}
