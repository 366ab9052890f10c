import { useState } from 'react';
import { FriendPicker } from '../../components/FriendPicker.jsx';
import { Button, ErrorNotice, SavedView, Screen } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useCached } from '../../hooks/useCached.js';
import { useT } from '../../i18n/language.js';
import { addMembers, groupMembers } from '../../services/chat/groups.js';
import { useChat } from './useChat.js';
import { useManagedGroup } from './useLinkedChat.js';

function AddMembersForm({ conversationId, onAdded }) {
  const t = useT();
  const chat = useChat();
  const [uids, setUids] = useState([]);
  // Only the first page of members is known here. Adding somebody who is already in changes nothing.
  const known = useCached(groupMembers(conversationId).key)?.value.items ?? [];
  const adding = useAction(() => addMembers(chat, conversationId, uids).then(onAdded));

  return (
    <Screen
      scroll={false}
      footer={
        <>
          <ErrorNotice error={adding.error} />
          <Button
            icon="person-add"
            label={t('chat.addMembers')}
            disabled={uids.length === 0}
            busy={adding.busy}
            onPress={adding.run}
          />
        </>
      }
    >
      <FriendPicker value={uids} onChange={setUids} exclude={known.map(({ id }) => id)} />
    </Screen>
  );
}

export function AddMembersScreen({ route, navigation }) {
  return (
    <SavedView saved={useManagedGroup(route.params.conversationId)}>
      {({ id }) => <AddMembersForm conversationId={id} onAdded={navigation.goBack} />}
    </SavedView>
  );
}
