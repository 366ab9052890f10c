import { formatPhone } from '@haatbaat/domain/phone.js';
import { useState } from 'react';
import { Button, ErrorNotice, Row, TextField } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { Lead } from '../../screens/SignIn/Lead.jsx';
import { useCodeStep, usePhoneStep } from '../../screens/SignIn/useSignIn.js';
import { Action } from '../kit/index.js';
import { Doorway } from './Doorway.jsx';

function Step({ form, name, lead, input, submitLabel }) {
  return (
    <>
      <Lead {...lead} />
      <TextField autoFocus onSubmitEditing={form.submit} {...input} {...form.field(name)} />
      <ErrorNotice error={form.error} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
}

function PhoneStep({ onSent }) {
  const t = useT();
  return (
    <Step
      form={usePhoneStep(onSent)}
      name="phone"
      lead={{ icon: 'phone-portrait-outline', title: t('signIn.title'), hint: t('signIn.phoneHint') }}
      input={{ label: t('common.mobile'), inputMode: 'tel', autoComplete: 'tel' }}
      submitLabel={t('signIn.sendCode')}
    />
  );
}

function CodeStep({ sent, onBack }) {
  const t = useT();
  const { form, resend, secondsToResend: seconds } = useCodeStep(sent);
  const hint = t('signIn.codeHint', { phone: formatPhone(sent.phone) });
  return (
    <>
      <Step
        form={form}
        name="code"
        lead={{ icon: 'chatbox-ellipses-outline', title: t('signIn.codeTitle'), hint }}
        input={{ label: t('signIn.code'), inputMode: 'numeric', autoComplete: 'one-time-code' }}
        submitLabel={t('signIn.verify')}
      />
      <ErrorNotice error={resend.error} />
      <Row spread wrap>
        <Action kind="plain" icon="arrow-back" label={t('common.back')} onPress={onBack} />
        <Action
          kind="plain"
          icon="refresh"
          label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
          disabled={seconds > 0}
          busy={resend.busy}
          onPress={resend.run}
        />
      </Row>
    </>
  );
}

export function SignIn() {
  const [sent, setSent] = useState(null);
  return (
    <Doorway>
      {sent ? <CodeStep sent={sent} onBack={() => setSent(null)} /> : <PhoneStep onSent={setSent} />}
    </Doorway>
  );
}
