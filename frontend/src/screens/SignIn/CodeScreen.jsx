import { formatPhone } from '@haatbaat/domain/phone.js';
import { Button, ErrorNotice, Notice, Screen, TextField } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { digitStyles, Lead } from './Lead.jsx';
import { useCodeStep } from './useSignIn.js';

export const CodeScreen = ({ route }) => <CodeStep sent={route.params} />;

export function CodeStep({ sent, onCode }) {
  const t = useT();
  const { form, resend, membersOnly, secondsToResend } = useCodeStep(sent, onCode);
  const mustWait = secondsToResend > 0;
  return (
    <Screen
      footer={
        <Button icon="log-in-outline" label={t('signIn.verify')} busy={form.busy} onPress={form.submit} />
      }
    >
      <Lead
        icon="chatbox-ellipses-outline"
        title={t('signIn.codeTitle')}
        hint={t('signIn.codeHint', { phone: formatPhone(sent.phone) })}
      />
      {membersOnly && <Notice tone="warn" text={t('signIn.membersOnly')} />}
      <TextField
        autoFocus
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={digitStyles.code}
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <ErrorNotice error={form.error ?? resend.error} />
      <Button
        kind="plain"
        icon="refresh"
        label={mustWait ? t('signIn.resendIn', { seconds: secondsToResend }) : t('signIn.resend')}
        disabled={mustWait}
        busy={resend.busy}
        onPress={resend.run}
      />
    </Screen>
  );
}
