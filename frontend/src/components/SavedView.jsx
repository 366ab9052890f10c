import { formatMoment } from '@haatbaat/domain/dates.js';
import { UNREACHABLE } from '@haatbaat/domain/errors.js';
import { isBadId, isGone } from '@haatbaat/domain/gone.js';
import { useNow } from '../hooks/useNow.js';
import { useT } from '../i18n/language.js';
import { ErrorState, Loading } from './EmptyState.jsx';
import { Gone } from './Gone.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Layout.jsx';
import { Text } from './Text.jsx';

/** The loading, error, offline and gone states of a useSaved result. `children(data)` draws the rest. */
export function SavedView({ saved: { data, error, refresh }, children }) {
  const t = useT();
  if (data !== undefined) return children(data);
  if (!error) return <Loading />;
  if (isGone(error)) return <Gone title={t.error(error)} />;
  return isBadId(error) ? <Gone /> : <ErrorState error={error} onRetry={refresh} />;
}

/** "Updated <time>" for a useSaved result, and why it is no newer. With `onlyIfStale` it shows only then. */
export function UpdatedLabel({ saved: { savedAt, error }, onlyIfStale, color, style }) {
  const t = useT();
  const now = useNow();
  if (!savedAt || (onlyIfStale && !error)) return null;
  const ink = color ?? (error ? 'warn' : 'secondary');
  const updated = t('common.updated', { time: formatMoment(t, savedAt, now) });
  const reason = error && t(error.code === UNREACHABLE ? 'common.offline' : 'common.notRefreshed');
  return (
    <Row gap="xs" style={style}>
      <Icon name={error ? 'cloud-offline-outline' : 'time-outline'} size={16} color={ink} />
      <Text variant="caption" color={ink}>
        {reason ? `${updated} · ${reason}` : updated}
      </Text>
    </Row>
  );
}
