import { Button, ErrorNotice, Notice, Screen } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { toast } from '../../stores/feedback.js';
import { CodeStep } from '../SignIn/CodeScreen.jsx';
import { Lead } from '../SignIn/Lead.jsx';
import { useOtherPhones } from './useOtherPhones.js';

export function OtherPhonesScreen({ navigation }) {
  const t = useT();
  const { sent, sending, onCode } = useOtherPhones(() => {
    toast(t('account.otherPhones.done'));
    navigation.goBack();
  });
  if (sent) return <CodeStep sent={sent} onCode={onCode} />;

  const footer = (
    <>
      <ErrorNotice error={sending.error} />
      <Button
        icon="chatbox-ellipses-outline"
        label={t('signIn.sendCode')}
        busy={sending.busy}
        onPress={sending.run}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Lead
        icon="phone-portrait-outline"
        title={t('account.otherPhones.lost')}
        hint={t('account.otherPhones.hint')}
      />
      <Notice text={t('account.otherPhones.sim')} />
    </Screen>
  );
}
