import { isGone } from '@haatbaat/domain/gone.js';
import { EmptyState, ErrorState, Loading } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

/** The loading and error states of a lookup. `children(data)` draws the rest. */
export function Loaded({ query: { data, error, refetch }, children }) {
  const t = useT();
  if (data !== undefined) return children(data);
  // A stale link, or a search that was mistyped. Neither is helped by another try.
  if (isGone(error) || error?.values?.field)
    return <EmptyState icon="search-outline" tone="neutral" title={t.error(error)} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
}
