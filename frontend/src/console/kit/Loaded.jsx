import { ErrorState, Loading } from '../../components/index.js';

/** The loading and error states of a lookup. `children(data)` draws the rest. */
export function Loaded({ query: { data, error, refetch }, children }) {
  if (data !== undefined) return children(data);
  return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
}
