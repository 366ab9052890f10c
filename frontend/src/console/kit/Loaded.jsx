import { isGone } from '@haatbaat/domain/gone.js';
import { ErrorState, Gone, Loading } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

/** The loading and error states of a lookup. `children(data)` draws the rest. */
export function Loaded({ query: { data, error, refetch }, children }) {
  const t = useT();
  if (data !== undefined) return children(data);
  if (isGone(error)) return <Gone title={t.error(error)} action={null} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
}
