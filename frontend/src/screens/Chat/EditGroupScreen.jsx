import { groupNameSchema } from '@haatbaat/domain/chat/schemas.js';
import { Button, ErrorNotice, Loading, Screen } from '../../components/index.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../i18n/language.js';
import { editGroup } from '../../services/chat/groups.js';
import { GroupFields } from './GroupFields.jsx';
import { useChat, useConversation } from './useChat.js';

const formNameOf = (conversationId) => `chat-group/${conversationId}`;

function EditGroupForm({ conversation: { id, head }, draft, onSaved }) {
  const t = useT();
  const chat = useChat();
  const form = useForm({
    draft,
    schema: groupNameSchema,
    initialValues: { name: head.name },
    onSubmit: ({ name }, { photo }) => editGroup(chat, { conversationId: id, name, photo }).then(onSaved),
  });
  return (
    <Screen
      footer={<Button icon="checkmark" label={t('common.save')} busy={form.busy} onPress={form.submit} />}
    >
      <GroupFields form={form} formName={formNameOf(id)} photoUrl={head.photoUrl} />
      <ErrorNotice error={form.error} />
    </Screen>
  );
}

export function EditGroupScreen({ route, navigation }) {
  const conversation = useConversation(route.params.conversationId);
  const draft = useDraft(formNameOf(conversation.id));
  if (!draft.loaded || !conversation.head.name) return <Loading />;
  return <EditGroupForm conversation={conversation} draft={draft} onSaved={navigation.goBack} />;
}
