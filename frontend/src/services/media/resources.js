import { MINUTE } from '@haatbaat/domain/time.js';
import { resourcesOf } from '../storage/resourcesOf.js';

const resource = resourcesOf('media', 30 * MINUTE);

export const mediaList = (language, kind, spoken) => resource('list', { language, kind, spoken });
export const mediaItem = (language, itemId) => resource('item', { language, itemId });
export const episodeList = (language, showId) => resource('episodes', { language, showId });
