import { REPORT_REASONS } from '@haatbaat/domain/reports/schema.js';
import { useOnline } from '../hooks/useNetwork.js';
import { useSession } from '../hooks/useSession.js';
import { useT } from '../i18n/language.js';
import { sendReport } from '../services/friends/reports.js';
import { toast, toastError } from '../stores/feedback.js';
import { LinkRow } from './LinkRow.jsx';
import { Sheet } from './Sheet.jsx';
import { Text } from './Text.jsx';

const ICONS = {
  spam: 'megaphone-outline',
  fraud: 'cash-outline',
  abuse: 'sad-outline',
  harmful: 'warning-outline',
  indecent: 'eye-off-outline',
  other: 'help-circle-outline',
};

/** Asks for a reason and queues the report. It shows while `target`, a `{ kind, id }`, is set. */
export function ReportSheet({ target, onClose }) {
  const t = useT();
  const session = useSession();
  const online = useOnline();
  if (!target) return null;

  function report(reason) {
    onClose();
    sendReport(session, { kind: target.kind, targetId: target.id, reason }).then(
      () => toast(t(online ? 'friends.reported' : 'common.savedForLater')),
      toastError,
    );
  }
  return (
    <Sheet visible title={t('friends.reportTitle')} onClose={onClose}>
      <Text color="body">{t('friends.reportHint')}</Text>
      {REPORT_REASONS.map((reason) => (
        <LinkRow
          key={reason}
          tone="warn"
          icon={ICONS[reason]}
          title={t(`friends.reasons.${reason}`)}
          after={false}
          onPress={() => report(reason)}
        />
      ))}
    </Sheet>
  );
}
