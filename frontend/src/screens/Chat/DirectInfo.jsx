import { peerOf } from '@haatbaat/domain/chat/ids.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card, LinkRow, Screen } from '../../components/index.js';
import { ReportSheet } from '../../components/ReportSheet.jsx';
import { useFriendship } from '../../hooks/useFriendship.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { useKnownFriends, usePersonName } from './useChat.js';

export function DirectInfo({ conversation, portrait, muteRow }) {
  const t = useT();
  const navigation = useNavigation();
  const uid = peerOf(conversation.id, useSession().uid);
  const friendship = useFriendship({ uid, name: usePersonName(uid) });
  const blocking = useKnownFriends().statusOf(uid) === 'blocked' ? 'unblock' : 'block';
  const [reported, setReported] = useState(null);

  return (
    <Screen>
      {portrait}
      <Card>
        <LinkRow
          icon="person-outline"
          title={t('chat.viewProfile')}
          onPress={() => navigation.navigate('Member', { uid })}
        />
        <LinkRow
          icon="shield-checkmark-outline"
          title={t('chat.safety.title')}
          onPress={() => navigation.navigate('SafetyNumber', { uid })}
        />
        {muteRow}
      </Card>
      <Card>
        <LinkRow
          tone="danger"
          icon="ban-outline"
          title={t(`friends.${blocking}`)}
          after={false}
          onPress={friendship[blocking]}
        />
        <LinkRow
          tone="danger"
          icon="flag-outline"
          title={t('friends.report')}
          hint={t('chat.reportHint')}
          after={false}
          onPress={() => setReported({ kind: 'member', id: uid })}
        />
      </Card>
      <ReportSheet target={reported} onClose={() => setReported(null)} />
    </Screen>
  );
}
