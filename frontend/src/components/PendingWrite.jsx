import { useOnline } from '../hooks/useNetwork.js';
import { useSession } from '../hooks/useSession.js';
import { useT } from '../i18n/language.js';
import { Pill } from './Badge.jsx';
import { Button } from './Button.jsx';
import { Row, Stack } from './Layout.jsx';
import { Notice } from './Notice.jsx';

/** The state of a queued item: waiting, or failed with Retry and Discard. Nothing once it is sent. */
export function PendingWrite({ item, onDiscard }) {
  const t = useT();
  const { queue } = useSession();
  const online = useOnline();
  if (!item) return null;
  if (item.state === 'pending')
    return <Pill icon="time-outline" label={t(online ? 'common.sending' : 'common.waitingForNetwork')} />;
  return (
    <Stack gap="sm">
      <Notice tone="danger" text={`${t('common.notSent')}. ${t.error(item.error)}`} />
      <Row wrap>
        <Button
          compact
          kind="secondary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => queue.retry(item.id)}
        />
        <Button
          compact
          kind="danger"
          icon="trash-outline"
          label={t('common.discard')}
          onPress={onDiscard ?? (() => queue.discard(item.id))}
        />
      </Row>
    </Stack>
  );
}
