import { FriendPicker } from '../../components/FriendPicker.jsx';
import { LinkRow, Screen } from '../../components/index.js';
import { useT } from '../../i18n/language.js';

export function NewChatScreen({ navigation }) {
  const t = useT();
  return (
    <Screen scroll={false}>
      <FriendPicker
        onPick={({ uid }) => navigation.replace('Conversation', { withUid: uid })}
        header={
          <>
            <LinkRow
              icon="people"
              title={t('chat.newGroup')}
              onPress={() => navigation.replace('NewChatGroup')}
            />
            <LinkRow
              icon="person-add"
              title={t('friends.add')}
              onPress={() => navigation.navigate('AddFriend')}
            />
          </>
        }
      />
    </Screen>
  );
}
