import { codeSchema, phoneSchema } from '@haatbaat/domain/signIn/rules.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useNow } from '../../hooks/useNow.js';
import { usePhone } from '../../hooks/usePhone.js';
import { useT } from '../../i18n/language.js';

export function useSendCode() {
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

/** `onCode(verify)` puts the code to another use than opening its account. */
export function useCodeStep(sent, onCode) {
  const { server, accounts } = usePhone();
  const sendCode = useSendCode();
  const [{ resendAt, membersOnly }, setLastSent] = useState(sent);
  // If the link drops after the code was accepted, the retry goes on from here.
  const accepted = useRef(null);
  // One for each code typed. By it the server knows a repeat, should its reply be lost.
  const repeatSecrets = useRef({});

  async function verifyCode(input) {
    const repeatSecret = (repeatSecrets.current[input.code] ??= randomUUID());
    return (await server.request('signIn.verifyCode', { ...input, repeatSecret }, { repeatable: true }))
      .result;
  }

  const form = useForm({
    schema: codeSchema,
    initialValues: { phone: sent.phone, code: '' },
    submitWhenValid: true,
    async onSubmit(input) {
      const verify = async (more) => (accepted.current ??= await verifyCode({ ...input, ...more }));
      await (onCode ? onCode(verify) : accounts.add(await verify()));
    },
  });

  const resend = useAction(async () => {
    form.reset();
    setLastSent(await sendCode(sent.phone));
    accepted.current = null;
    repeatSecrets.current = {};
  });

  return { form, resend, membersOnly, secondsToResend: Math.ceil((resendAt - useNow(SECOND)) / SECOND) };
}
