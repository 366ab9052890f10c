import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/index.js';
import { usePhone } from '../../hooks/usePhone.js';
import { SessionContext } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { createQueryClient, isRefusal } from '../hooks/queryClient.js';
import { useLookup } from '../hooks/useServer.js';
import { Loaded } from '../kit/index.js';
import { ConsoleNavigator } from './ConsoleNavigator.jsx';
import { Doorway } from './Doorway.jsx';
import { SignIn } from './SignIn.jsx';

function OnlyOperators() {
  const t = useT();
  const { accounts } = usePhone();
  const me = useLookup('me');
  if (!isRefusal(me.error)) {
    return <Loaded query={me}>{(operator) => <ConsoleNavigator operator={operator} />}</Loaded>;
  }
  return (
    <Doorway>
      <EmptyState
        icon="lock-closed-outline"
        tone="warn"
        title={t('console.notOperator')}
        hint={t('console.notOperatorHint')}
        action={{ label: t('common.signOut'), icon: 'log-out-outline', onPress: accounts.signOut }}
      />
    </Doorway>
  );
}

function SignedIn({ session }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <OnlyOperators />
      </QueryClientProvider>
    </SessionContext>
  );
}

/** Sign-in, then the role, then the pages. The key throws away what the last operator had loaded. */
export function OperatorGate() {
  const session = useStore(usePhone().accounts.store, (state) => state.session);
  return session ? <SignedIn key={session.uid} session={session} /> : <SignIn />;
}
