import { StyleSheet } from 'react-native';
import { AuthorLine } from '../../components/AuthorLine.jsx';
import { Stack } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { ClosedPost } from './ClosedPost.jsx';
import { PostBody } from './PostBody.jsx';

/** The post inside a repost. One that this member has just reposted carries its own `author`. */
export function Original({ post, author = post.author }) {
  if (post.closed) return <ClosedPost group={post.group} />;
  return (
    <Stack style={styles.original}>
      <AuthorLine compact uid={post.authorId} member={author} time={post.at} />
      <PostBody post={post} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  original: {
    padding: space.md,
    paddingTop: space.xs,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
  },
});
