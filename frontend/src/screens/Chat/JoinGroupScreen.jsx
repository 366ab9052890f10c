import { Avatar, Button, Card, ErrorNotice, SavedView, Screen, Stack, Text } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { invitedGroup, joinGroup } from '../../services/chat/groups.js';
import { useChat } from './useChat.js';

export function JoinGroupScreen({ route: { params }, navigation }) {
  const t = useT();
  const chat = useChat();
  const saved = useSaved(invitedGroup(params.code));
  const group = saved.data;
  const joining = useAction(async () => {
    await joinGroup(chat, params.code, group);
    navigation.replace('Conversation', { conversationId: group.conversationId });
  });

  const label = t(group?.isMember ? 'chat.invite.open' : 'chat.invite.join');
  return (
    <Screen
      footer={
        group && <Button icon="enter-outline" label={label} busy={joining.busy} onPress={joining.run} />
      }
    >
      <SavedView saved={saved}>
        {({ name, photoUrl, memberCount }) => (
          <Card>
            <Stack gap="sm" align="center">
              <Avatar size={88} icon="people" name={name} photoUrl={photoUrl} />
              <Text center variant="price">
                {name}
              </Text>
              <Text color="secondary">{t('chat.memberCount', { count: memberCount })}</Text>
              <Text center variant="caption" color="secondary">
                {t('chat.invite.joinHint')}
              </Text>
            </Stack>
          </Card>
        )}
      </SavedView>
      <ErrorNotice error={joining.error} />
    </Screen>
  );
}
