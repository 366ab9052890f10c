import { Button } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { usePhone } from '../../hooks/usePhone.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { confirm, toastError } from '../../stores/feedback.js';

export function SignOutButton() {
  const t = useT();
  const session = useSession();
  const signOut = useAction(usePhone().accounts.signOut, { onError: toastError });
  const action = { label: t('common.signOut'), icon: 'log-out-outline' };

  async function ask() {
    const count = session.queue.items().length;
    const message = count > 0 ? t('account.unsent', { count }) : t('account.signOutHint');
    if (await confirm({ ...action, title: t('account.signOutTitle'), message, danger: true }))
      signOut.run(session);
  }
  return <Button kind="danger" {...action} busy={signOut.busy} onPress={ask} />;
}
