import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AuthorLine } from '../../components/AuthorLine.jsx';
import { GroupPicture } from '../../components/GroupPicture.jsx';
import { Card, Icon, Notice, PendingWrite, Text, Touchable } from '../../components/index.js';
import { colors, radius, space, TOUCH_TARGET } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { Original } from './Original.jsx';
import { PostActions } from './PostActions.jsx';
import { PostBody } from './PostBody.jsx';
import { UnsentPost } from './UnsentPost.jsx';
import { usePostActions } from './usePostActions.js';
import { WritingMenu } from './WritingMenu.jsx';

function GroupBand({ group }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={group.name}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
      style={styles.band}
    >
      <GroupPicture group={group} size={32} />
      <Text bold variant="caption" color="green">
        {group.name}
      </Text>
      <Icon name="chevron-forward" size={16} color="green" />
    </Touchable>
  );
}

/** On the post's own screen `onComment` and `onDeleted` are given, and its video starts by itself. */
export const PostCard = memo(function PostCard({ post, author, originalAuthor, onComment, onDeleted }) {
  const t = useT();
  const { open, like, share, remove } = usePostActions(post, onDeleted);
  return (
    <Card role="article" style={styles.card}>
      {post.group && <GroupBand group={post.group} />}
      <AuthorLine
        uid={post.authorId}
        member={author}
        time={post.at}
        after={<WritingMenu kind="post" writing={post} author={author} onDelete={remove} />}
      />
      {post.hidden && <Notice tone="warn" icon="eye-off" text={t('feed.hidden')} />}
      <PostBody post={post} autoPlay={Boolean(onComment)} />
      {post.original && <Original post={post.original} author={originalAuthor} />}
      {post.failedWrite && <PendingWrite item={post.failedWrite} />}
      {post.unsent && <UnsentPost item={post.unsent} onDiscard={remove} />}
      {!post.unsent && !post.hidden && (
        <PostActions post={post} onLike={like} onComment={onComment ?? open} onShare={share} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: space.md },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    marginTop: -space.md,
    marginBottom: -space.xs,
    marginHorizontal: -space.lg,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.wash,
  },
});
