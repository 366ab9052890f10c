import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useMember } from '../hooks/useMember.js';
import { usePhone } from '../hooks/usePhone.js';
import { useSaved } from '../hooks/useSaved.js';
import { SessionContext } from '../hooks/useSession.js';
import { ProfileSetupScreen } from '../screens/Profile/ProfileSetupScreen.jsx';
import { updateInHousehold } from '../services/family/household.js';
import { ownMember } from '../services/profile/member.js';
import { MemberNavigator } from './MemberNavigator.jsx';
import { VisitorNavigator } from './VisitorNavigator.jsx';

function WithProfile({ children }) {
  useSaved(ownMember);
  const { uid, profile } = useMember();
  const name = profile?.name;
  useEffect(() => {
    if (name) updateInHousehold(uid, { name });
  }, [uid, name]);
  return name ? children : <ProfileSetupScreen />;
}

/** Sign-in, then Profile setup, then the app. The key throws away every trace of the last account's screens. */
export function Gate() {
  const session = useStore(usePhone().accounts.store, (state) => state.session);
  if (!session) return <VisitorNavigator />;
  return (
    <SessionContext key={session.uid} value={session}>
      <WithProfile>
        <MemberNavigator />
      </WithProfile>
    </SessionContext>
  );
}
