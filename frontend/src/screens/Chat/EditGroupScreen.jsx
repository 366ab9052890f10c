import { groupNameSchema } from '@haatbaat/domain/chat/schemas.js';
import { Button, ErrorNotice, Loading, SavedView, Screen } from '../../components/index.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useForm } from '../../hooks/useForm.js';
import { useT } from '../../i18n/language.js';
import { editGroup } from '../../services/chat/groups.js';
import { GroupFields } from './GroupFields.jsx';
import { useChat } from './useChat.js';
import { useManagedGroup } from './useLinkedChat.js';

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
  const { conversationId } = route.params;
  const group = useManagedGroup(conversationId);
  const draft = useDraft(formNameOf(conversationId));
  const drawForm = (conversation) =>
    draft.loaded && conversation.head.name ? (
      <EditGroupForm conversation={conversation} draft={draft} onSaved={navigation.goBack} />
    ) : (
      <Loading />
    );
  return <SavedView saved={group}>{drawForm}</SavedView>;
}
