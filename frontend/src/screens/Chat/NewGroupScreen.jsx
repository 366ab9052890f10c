import { groupNameSchema } from '@haatbaat/domain/chat/schemas.js';
import { useState } from 'react';
import { FriendPicker } from '../../components/FriendPicker.jsx';
import { Button, ErrorNotice, Screen, Text } from '../../components/index.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../i18n/language.js';
import { createGroup } from '../../services/chat/groups.js';
import { GroupFields } from './GroupFields.jsx';
import { useChat } from './useChat.js';

const FORM = 'new-chat-group';

function NewGroupForm({ draft, onCreated }) {
  const t = useT();
  const chat = useChat();
  const [conversationId] = useState(chat.session.newId);
  const form = useForm({
    draft,
    schema: groupNameSchema,
    initialValues: { name: '', photo: null, memberIds: [] },
    async onSubmit({ name }, { photo, memberIds }) {
      await createGroup(chat, { conversationId, name, photo, memberIds });
      onCreated(conversationId);
    },
  });
  const { memberIds } = form.values;

  return (
    <Screen
      scroll={false}
      footer={
        <>
          <ErrorNotice error={form.hasFaults ? { code: 'form/faults' } : form.error} />
          <Button icon="people" label={t('chat.createGroup')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <FriendPicker
        value={memberIds}
        onChange={(uids) => form.set({ memberIds: uids })}
        header={
          <>
            <GroupFields form={form} formName={FORM} />
            <Text role="heading" variant="heading">
              {memberIds.length > 0
                ? t('chat.chosen', { number: memberIds.length })
                : t('chat.chooseMembers')}
            </Text>
          </>
        }
      />
    </Screen>
  );
}

export function NewGroupScreen({ navigation }) {
  const draft = useDraft(FORM);
  const open = (conversationId) => navigation.replace('Conversation', { conversationId });
  return draft.loaded && <NewGroupForm draft={draft} onCreated={open} />;
}
