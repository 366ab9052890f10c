import { formatDayOf } from '@haatbaat/domain/dates.js';
import { isGone } from '@haatbaat/domain/gone.js';
import { stateName } from '@haatbaat/domain/places/index.js';
import { useCached } from '../../hooks/useCached.js';
import { useMember } from '../../hooks/useMember.js';
import { usePaged } from '../../hooks/usePaged.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { newsArticle, newsList } from '../../services/news/resources.js';

const useOwnList = () => newsList(useT().language, useMember().profile.stateId);

export const useNews = () => usePaged(useOwnList());

/** An article from the saved list if it is whole there. Otherwise it is fetched, and its start shows meanwhile. */
export function useArticle(newsId) {
  const { language } = useT();
  const list = useCached(useOwnList().key);
  const listed = list?.value.items.find(({ id }) => id === newsId);
  const mustFetch = list !== undefined && (!listed || listed.partial);
  const saved = useSaved(mustFetch ? newsArticle(language, newsId) : null);
  if (!mustFetch) return { data: listed };
  return isGone(saved.error) ? saved : { ...saved, data: saved.data ?? listed };
}

/** "Today · Gujarat". */
export function useDateline({ publishedAt, stateIds }) {
  const t = useT();
  const { now } = useSession();
  const { stateId } = useMember().profile;
  const place = stateIds.includes(stateId) ? stateId : stateIds[0];
  const day = formatDayOf(t, publishedAt, now());
  return `${day} · ${place ? stateName(t, place) : t('news.allIndia')}`;
}
