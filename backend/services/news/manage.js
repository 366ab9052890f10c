// The operator's side. Input has passed `newsSchema`.
import { LANGUAGE_CODES } from '@haatbaat/domain/languages.js';
import { withoutGaps } from '@haatbaat/domain/media/fields.js';
import { pageOfPublished, publish } from '../media/published.js';
import { ALL_INDIA, audienceOf, newsIn } from './read.js';

export function saveNews(context, news) {
  // Everybody can fall back to English. Without it, only readers of the languages written see the item.
  const languages = LANGUAGE_CODES.filter((code) => news.title.en || news.title[code]);
  const places = news.stateIds.length > 0 ? news.stateIds : [ALL_INDIA];
  return publish(context, newsIn(context), {
    ...news,
    title: withoutGaps(news.title),
    body: withoutGaps(news.body),
    audiences: places.flatMap((place) => languages.map((language) => audienceOf(place, language))),
  });
}

export async function removeNews(context, id) {
  await newsIn(context).doc(id).delete();
}

export const listNewsForOperator = (context, { after } = {}) =>
  pageOfPublished(newsIn(context), { after, present: ({ audiences, ...news }) => news });
