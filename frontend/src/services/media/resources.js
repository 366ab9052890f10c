import { MINUTE } from '@haatbaat/domain/time.js';

const resource = (action, input) => ({
  key: ['media', action, ...Object.values(input)].join('/'),
  route: `media.${action}`,
  input,
  freshFor: 30 * MINUTE,
});

export const mediaList = (language, kind, spoken) => resource('list', { language, kind, spoken });
export const mediaItem = (language, itemId) => resource('item', { language, itemId });
export const episodeList = (language, showId) => resource('episodes', { language, showId });
