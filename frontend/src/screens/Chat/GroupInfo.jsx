import { useNavigation } from '@react-navigation/native';
import { Button, Card, LinkRow, Notice, PagedList, Pill, Screen, Text } from '../../components/index.js';
import { PersonRow } from '../../components/PersonRow.jsx';
import { useAction } from '../../hooks/useAction.js';
import { usePaged } from '../../hooks/usePaged.js';
import { useT } from '../../i18n/language.js';
import { forgetGroup, groupMembers, leaveGroup } from '../../services/chat/groups.js';
import { confirm, toastError } from '../../stores/feedback.js';
import { useChat } from './useChat.js';
import { useMemberOptions } from './useMemberOptions.js';

/** The label, icon and press of an action that asks first and ends on the chat list. */
function useWayOut(name, icon, work) {
  const t = useT();
  const navigation = useNavigation();
  const label = t(`chat.${name}`);
  const { run } = useAction(
    async () => {
      if (!(await confirm({ title: label, message: t(`chat.${name}Hint`), label, icon, danger: true })))
        return;
      await work();
      navigation.popToTop();
    },
    { onError: toastError },
  );
  return { label, icon, onPress: run };
}

function FormerGroup({ conversation, portrait }) {
  const t = useT();
  const chat = useChat();
  const forget = useWayOut('forget', 'trash-outline', () => forgetGroup(chat, conversation.id));
  return (
    <Screen footer={<Button kind="danger" {...forget} />}>
      {portrait}
      <Notice tone="neutral" text={t('errors.chat/not-member')} />
    </Screen>
  );
}

function CurrentGroup({ conversation, portrait, muteRow }) {
  const t = useT();
  const chat = useChat();
  const navigation = useNavigation();
  const { id: conversationId, head, membership } = conversation;
  const paged = usePaged(groupMembers(conversationId));
  const showOptions = useMemberOptions(conversation, paged.changeItems);
  const leave = useWayOut('leave', 'exit-outline', () => leaveGroup(chat, conversationId));
  const open = (screen) => () => navigation.navigate(screen, { conversationId });

  function drawMember({ id: uid, role }) {
    const person = paged.members[uid] ?? { name: t('common.formerMember') };
    const isAdmin = role === 'admin';
    return (
      <PersonRow
        person={person}
        label={isAdmin ? `${person.name}, ${t('chat.admin')}` : person.name}
        after={isAdmin && <Pill tone="good" label={t('chat.admin')} style={{ alignSelf: 'center' }} />}
        onPress={() => showOptions({ uid, role, name: person.name })}
      />
    );
  }

  const header = (
    <>
      {portrait}
      <Card>
        {membership?.role === 'admin' && (
          <>
            <LinkRow
              icon="person-add-outline"
              title={t('chat.addMembers')}
              onPress={open('AddChatMembers')}
            />
            <LinkRow icon="link" title={t('chat.invite.title')} onPress={open('ChatInvite')} />
            <LinkRow icon="create-outline" title={t('chat.editGroup')} onPress={open('EditChatGroup')} />
          </>
        )}
        {muteRow}
        <LinkRow tone="danger" title={leave.label} after={false} {...leave} />
      </Card>
      {head.memberCount > 0 && (
        <Text role="heading" variant="heading">
          {t('chat.memberCount', { count: head.memberCount })}
        </Text>
      )}
    </>
  );
  return (
    <Screen scroll={false}>
      <PagedList paged={paged} header={header} renderItem={drawMember} />
    </Screen>
  );
}

export const GroupInfo = (props) =>
  props.conversation.left ? <FormerGroup {...props} /> : <CurrentGroup {...props} />;
