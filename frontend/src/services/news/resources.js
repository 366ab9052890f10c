import { MINUTE } from '@haatbaat/domain/time.js';

const freshFor = 15 * MINUTE;

export const newsList = (language, stateId) => ({
  key: `news/list/${language}/${stateId}`,
  route: 'news.list',
  input: { language, stateId },
  freshFor,
});

export const newsArticle = (language, newsId) => ({
  key: `news/article/${language}/${newsId}`,
  route: 'news.article',
  input: { language, newsId },
  freshFor,
});
