import { useNavigation } from '@react-navigation/native';
import { Card, LinkRow } from '../../components/index.js';
import { useQueued } from '../../hooks/useQueued.js';
import { useT } from '../../i18n/language.js';

/** Leads back to a comment that was not sent. Its post may no longer be in any list. */
export function RefusedComment() {
  const t = useT();
  const navigation = useNavigation();
  const refused = useQueued('comment').find(({ state }) => state === 'failed');
  if (!refused) return null;
  return (
    <Card>
      <LinkRow
        tone="danger"
        icon="alert-circle"
        title={t('feed.commentNotSent')}
        onPress={() => navigation.navigate('Post', { postId: refused.payload.postId })}
      />
    </Card>
  );
}
