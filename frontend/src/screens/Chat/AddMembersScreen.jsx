import { useState } from 'react';
import { FriendPicker } from '../../components/FriendPicker.jsx';
import { Button, ErrorNotice, Screen } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useCached } from '../../hooks/useCached.js';
import { useT } from '../../i18n/language.js';
import { addMembers, groupMembers } from '../../services/chat/groups.js';
import { useChat } from './useChat.js';

export function AddMembersScreen({ route: { params }, navigation }) {
  const t = useT();
  const chat = useChat();
  const [uids, setUids] = useState([]);
  // Only the first page of members is known here. Adding somebody who is already in changes nothing.
  const known = useCached(groupMembers(params.conversationId).key)?.value.items ?? [];
  const adding = useAction(() => addMembers(chat, params.conversationId, uids).then(navigation.goBack));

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
