import { linkTo } from '@haatbaat/domain/links.js';
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  IconDisc,
  Notice,
  PictureRow,
  SavedView,
  Screen,
  Text,
  UpdatedLabel,
} from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { groupInvite, setInviteActive } from '../../services/chat/groups.js';
import { shareText } from '../../services/device/share';
import { confirm, toastError } from '../../stores/feedback.js';
import { useChat } from './useChat.js';
import { useManagedGroup } from './useLinkedChat.js';

function Invite({ conversation: { id, head } }) {
  const t = useT();
  const chat = useChat();
  const saved = useSaved(groupInvite(id));
  const { run: setActive, busy, error } = useAction((active) => setInviteActive(chat, id, active));
  const link = saved.data?.code && linkTo(chat.session.settings, `join/${saved.data.code}`);

  const revoking = { label: t('chat.invite.revoke'), icon: 'close-circle-outline' };
  const revoke = async () =>
    (await confirm({
      ...revoking,
      title: revoking.label,
      message: t('chat.invite.revokeHint'),
      danger: true,
    })) && setActive(false);
  const share = () => shareText(t('chat.invite.text', { group: head.name, link })).catch(toastError);

  const action = link ? (
    <Button icon="share-social" label={t('chat.invite.share')} onPress={share} />
  ) : (
    <Button icon="link" label={t('chat.invite.make')} busy={busy} onPress={() => setActive(true)} />
  );
  return (
    <Screen footer={saved.data && action}>
      <UpdatedLabel onlyIfStale saved={saved} />
      <ErrorNotice error={error} />
      <SavedView saved={saved}>
        {() =>
          link ? (
            <>
              <Card>
                <PictureRow picture={<IconDisc name="link" />}>
                  <Text variant="heading">{head.name}</Text>
                </PictureRow>
                <Text selectable script="Latin" color="green">
                  {link}
                </Text>
              </Card>
              <Notice text={t('chat.invite.hint')} />
              <Button kind="danger" busy={busy} onPress={revoke} {...revoking} />
            </>
          ) : (
            <EmptyState icon="link" title={t('chat.invite.none')} hint={t('chat.invite.hint')} />
          )
        }
      </SavedView>
    </Screen>
  );
}

export function InviteScreen({ route }) {
  return (
    <SavedView saved={useManagedGroup(route.params.conversationId)}>
      {(conversation) => <Invite conversation={conversation} />}
    </SavedView>
  );
}
