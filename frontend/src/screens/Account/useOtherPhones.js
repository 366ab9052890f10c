import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useMember } from '../../hooks/useMember.js';
import { usePhone } from '../../hooks/usePhone.js';
import { useSession } from '../../hooks/useSession.js';
import { useSendCode } from '../SignIn/useSignIn.js';

/** Signing the other phones out: `sending` texts a code to the member's own number, and `onCode` spends it. */
export function useOtherPhones(onDone) {
  const session = useSession();
  const { accounts } = usePhone();
  const { phone } = useMember().account;
  const sendCode = useSendCode();
  const [sent, setSent] = useState(null);
  return {
    sent,
    sending: useAction(async () => setSent({ phone, ...(await sendCode(phone)) })),
    onCode: (verify) => accounts.signOutOthers(session, verify).then(onDone),
  };
}
