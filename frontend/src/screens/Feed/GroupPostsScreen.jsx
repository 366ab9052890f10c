import { EmptyState, Screen } from '../../components/index.js';
import { useGroups } from '../../hooks/useGroups.js';
import { useT } from '../../i18n/language.js';
import { groupPosts } from '../../services/feed/resources.js';
import { ClosedPost } from './ClosedPost.jsx';
import { PostList } from './PostList.jsx';
import { usePostList } from './usePostList.js';
import { WritePrompt } from './WritePrompt.jsx';

export function GroupPostsScreen({ route }) {
  const t = useT();
  const { groupId } = route.params;
  const group = useGroups().groups.find(({ id }) => id === groupId);
  const posts = usePostList(groupPosts(groupId, t.language), (post) => post.group?.id === groupId);
  if (group?.joined === false) {
    return (
      <Screen>
        <ClosedPost large group={group} />
      </Screen>
    );
  }
  return (
    <Screen scroll={false}>
      <PostList
        posts={posts}
        header={group && <WritePrompt groupId={groupId} />}
        empty={<EmptyState icon="images-outline" title={t('feed.noPosts')} hint={t('feed.beFirst')} />}
      />
    </Screen>
  );
}
