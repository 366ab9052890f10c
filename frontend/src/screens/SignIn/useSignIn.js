import { codeSchema, phoneSchema } from '@haatbaat/domain/signIn/rules.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useNow } from '../../hooks/useNow.js';
import { usePhone } from '../../hooks/usePhone.js';
import { useT } from '../../i18n/language.js';

function useSendCode() {
  const { server } = usePhone();
  const { language } = useT();
  return async (phone) => (await server.request('signIn.sendCode', { phone, language })).result;
}

export function usePhoneStep(onSent) {
  const sendCode = useSendCode();
  return useForm({
    schema: phoneSchema,
    initialValues: { phone: '' },
    onSubmit: async ({ phone }) => onSent({ phone, ...(await sendCode(phone)) }),
  });
}

export function useCodeStep(sent) {
  const { server, accounts } = usePhone();
  const sendCode = useSendCode();
  const [resendAt, setResendAt] = useState(sent.resendAt);
  // A code is good once. If the link drops after it was accepted, the retry goes on from here.
  const accepted = useRef(null);

  const form = useForm({
    schema: codeSchema,
    initialValues: { phone: sent.phone, code: '' },
    submitWhenValid: true,
    async onSubmit(input) {
      accepted.current ??= (await server.request('signIn.verifyCode', input)).result;
      await accounts.add(accepted.current);
    },
  });

  const resend = useAction(async () => {
    form.reset();
    setResendAt((await sendCode(sent.phone)).resendAt);
    accepted.current = null;
  });

  return { form, resend, secondsToResend: Math.ceil((resendAt - useNow(SECOND)) / SECOND) };
}
