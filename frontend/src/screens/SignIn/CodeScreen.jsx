import { formatPhone } from '@haatbaat/domain/phone.js';
import { Button, ErrorNotice, Screen, TextField } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { digitStyles, Lead } from './Lead.jsx';
import { useCodeStep } from './useSignIn.js';

export function CodeScreen({ route }) {
  const t = useT();
  const { form, resend, secondsToResend } = useCodeStep(route.params);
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
        hint={t('signIn.codeHint', { phone: formatPhone(route.params.phone) })}
      />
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
