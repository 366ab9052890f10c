import { StyleSheet } from 'react-native';
import { AuthorLine } from '../../components/AuthorLine.jsx';
import { Card, Notice, PendingWrite, Text } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { deleteComment } from '../../services/feed/reactions.js';
import { toastError } from '../../stores/feedback.js';
import { agreesToDelete, WritingMenu } from './WritingMenu.jsx';

export function Comment({ postId, comment, author }) {
  const t = useT();
  const session = useSession();
  const remove = async () =>
    (await agreesToDelete(t, 'comment')) && deleteComment(session, postId, comment.id).catch(toastError);
  return (
    <Card role="article" gap="xs" style={styles.comment}>
      <AuthorLine
        compact
        uid={comment.authorId}
        member={author}
        time={comment.at}
        after={<WritingMenu kind="comment" writing={comment} author={author} onDelete={remove} />}
      />
      <Text selectable>{comment.text}</Text>
      {comment.hidden && <Notice tone="warn" icon="eye-off" text={t('feed.hidden')} />}
      <PendingWrite item={comment.unsent} onDiscard={remove} />
      <PendingWrite item={comment.failedWrite} />
    </Card>
  );
}

const styles = StyleSheet.create({
  comment: { paddingTop: space.sm, paddingBottom: space.md },
});
