import { Header } from '../../components/index.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { usePhone } from '../../hooks/usePhone.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { confirm } from '../../stores/feedback.js';
import { ProfileForm } from './ProfileForm.jsx';

export function ProfileSetupScreen() {
  const t = useT();
  const session = useSession();
  const { accounts } = usePhone();

  async function leave() {
    const label = t('common.signOut');
    if (await confirm({ title: t('profile.leaveSetup'), label, icon: 'log-out-outline', danger: true }))
      accounts.signOut(session);
  }
  useBackButton(leave);

  return (
    <>
      <Header title={t('profile.setupTitle')} onBack={leave} />
      <ProfileForm submitLabel={t('profile.start')} />
    </>
  );
}
