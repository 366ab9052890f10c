import { cutText } from '@haatbaat/domain/text/length.js';
import { pageOfPublished, readPublished } from '../media/published.js';

const PAGE_SIZE = 10;

/** Most articles fit whole, so the saved list reads offline without a request for each. */
const BODY_IN_LIST = 1200;

export const ALL_INDIA = 'all';
export const audienceOf = (place, language) => `${place}_${language}`;
export const newsIn = ({ db }) => db.collection('news');

function articleIn(wanted, { id, title, body, source, thumbUrl, stateIds, publishedAt }) {
  const language = [wanted, 'en', ...Object.keys(title)].find((code) => title[code]);
  return {
    id,
    language,
    title: title[language],
    body: body[language],
    source,
    thumbUrl,
    stateIds,
    publishedAt,
  };
}

function shortened(article) {
  const body = cutText(article.body, BODY_IN_LIST);
  return body === article.body ? article : { ...article, body, partial: true };
}

/** The news for all of India and for one state, newest first. */
export function listNews(context, { language, stateId, after }) {
  const audiences = [ALL_INDIA, stateId].map((place) => audienceOf(place, language));
  return pageOfPublished(newsIn(context).where('audiences', 'array-contains-any', audiences), {
    after,
    size: PAGE_SIZE,
    present: (news) => shortened(articleIn(language, news)),
  });
}

export const readArticle = async (context, { newsId, language }) =>
  articleIn(language, await readPublished(newsIn(context), newsId));
