import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/index.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { AnswerButtons } from './AnswerButtons.jsx';

/** The main action on a member's page, which follows how the two stand. */
export function MemberAction({ member, friendship }) {
  const t = useT();
  const { uid } = useSession();
  const navigation = useNavigation();
  if (member.status === 'received') return <AnswerButtons friendship={friendship} />;

  const { text, ...button } = {
    self: {
      kind: 'secondary',
      icon: 'create-outline',
      text: 'profile.editTitle',
      onPress: () => navigation.navigate('EditProfile'),
    },
    stranger: { icon: 'person-add', text: 'friends.request', onPress: friendship.request },
    sent: { kind: 'neutral', icon: 'arrow-undo', text: 'friends.withdraw', onPress: friendship.withdraw },
    accepted: {
      icon: 'chatbubbles',
      text: 'friends.message',
      onPress: () => navigation.navigate('Conversation', { withUid: member.uid }),
    },
    blocked: {
      kind: 'neutral',
      icon: 'lock-open-outline',
      text: 'friends.unblock',
      onPress: friendship.unblock,
    },
  }[member.uid === uid ? 'self' : (member.status ?? 'stranger')];
  return <Button label={t(text)} busy={friendship.busy} {...button} />;
}
