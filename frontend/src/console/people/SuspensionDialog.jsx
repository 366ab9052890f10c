import { formatPhone } from '@haatbaat/domain/phone.js';
import { useT } from '../../i18n/language.js';
import { useSend } from '../hooks/useServer.js';
import { ConfirmDialog } from '../kit/index.js';

/** Suspends a member, or lifts their suspension. */
export function SuspensionDialog({ person: { id, name, phone, suspended }, onClose }) {
  const t = useT();
  const send = useSend();
  const route = suspended ? 'reinstate' : 'suspend';
  return (
    <ConfirmDialog
      title={name ?? formatPhone(phone)}
      message={t(`console.people.${route}Hint`)}
      submit={{ label: t(`console.actions.${route}`), kind: suspended ? 'primary' : 'danger' }}
      onConfirm={() => send(route, { uid: id })}
      onClose={onClose}
    />
  );
}
