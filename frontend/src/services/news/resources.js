import { MINUTE } from '@haatbaat/domain/time.js';
import { resourcesOf } from '../storage/resourcesOf.js';

const resource = resourcesOf('news', 15 * MINUTE);

export const newsList = (language, stateId) => resource('list', { language, stateId });

export const newsArticle = (language, newsId) => resource('article', { language, newsId });
