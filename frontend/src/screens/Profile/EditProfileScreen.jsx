import { useOnline } from '../../hooks/useNetwork.js';
import { useT } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';
import { ProfileForm } from './ProfileForm.jsx';

export function EditProfileScreen({ navigation }) {
  const t = useT();
  const online = useOnline();

  function finish() {
    toast(t(online ? 'common.saved' : 'common.savedForLater'));
    navigation.goBack();
  }
  return <ProfileForm submitLabel={t('common.save')} onSaved={finish} />;
}
