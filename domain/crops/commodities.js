import english from '../locales/en/commodities.json' with { type: 'json' };
import { remember } from '../remember.js';
import { searchWords } from '../text/fold.js';
import { nameKey } from '../text/nameKey.js';
import spellings from './commoditySpellings.json' with { type: 'json' };
import { CROPS } from './index.js';

const idsBySpelling = new Map(
  Object.entries(english).flatMap(([id, name]) =>
    [id, name, ...(spellings[id] ?? [])].map((spelling) => [nameKey(spelling), id]),
  ),
);
const cropsByCommodity = new Map(CROPS.flatMap((crop) => crop.commodities.map((id) => [id, crop.id])));

const listedId = remember((sourceName) => idsBySpelling.get(nameKey(sourceName)));

/** One id for all the spellings of a listed commodity, and a slug of the name for any other. */
export const commodityId = remember(
  (sourceName) => listedId(sourceName) ?? searchWords(sourceName).join('-'),
);

export function commodityName(t, sourceName) {
  const id = listedId(sourceName);
  return id ? t(`commodities.${id}`) : sourceName;
}

/** The id of the crop whose harvest this is, or null: rice, dal and oil are a mill's goods. */
export const cropOfCommodity = (sourceName) => cropsByCommodity.get(listedId(sourceName)) ?? null;
