import { useRef } from 'react';
import { ErrorNotice, Heading, PagedList, Screen, Stack, Text } from '../../components/index.js';
import { useMember } from '../../hooks/useMember.js';
import { useT } from '../../i18n/language.js';
import { ClosedPost } from './ClosedPost.jsx';
import { Comment } from './Comment.jsx';
import { CommentBox } from './CommentBox.jsx';
import { PostCard } from './PostCard.jsx';
import { usePost } from './usePost.js';

export function PostScreen({ route, navigation }) {
  const t = useT();
  const { postId } = route.params;
  const comments = usePost(postId);
  const { post, members } = comments;
  const { account } = useMember();
  const [list, input, postHeight] = [useRef(null), useRef(null), useRef(0)];
  const isOpen = post && !post.closed;

  const showNewest = () => list.current.scrollToOffset({ offset: postHeight.current });
  const footer = account.suspended ? (
    <ErrorNotice error={{ code: 'access/suspended' }} />
  ) : (
    <CommentBox key={postId} postId={postId} inputRef={input} onSent={showNewest} />
  );

  const header = isOpen ? (
    <>
      <Stack onLayout={({ nativeEvent }) => (postHeight.current = nativeEvent.layout.height)}>
        <PostCard
          key={postId}
          post={post}
          author={members[post.authorId]}
          originalAuthor={members[post.original?.authorId]}
          onComment={() => input.current?.focus()}
          onDeleted={navigation.goBack}
        />
      </Stack>
      <Heading icon="chatbubbles" text={t('feed.comments')} />
    </>
  ) : (
    post && <ClosedPost large group={post.group} />
  );

  return (
    <Screen scroll={false} footer={isOpen && !post.hidden && footer}>
      <PagedList
        ref={list}
        paged={comments}
        header={header}
        renderItem={(comment) => (
          <Comment postId={postId} comment={comment} author={members[comment.authorId]} />
        )}
        empty={isOpen ? <Text color="secondary">{t('feed.noComments')}</Text> : null}
      />
    </Screen>
  );
}
