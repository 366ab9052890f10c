import { EmptyState, SavedView, Screen } from '../../components/index.js';
import { useGroup } from '../../hooks/useGroups.js';
import { useT } from '../../i18n/language.js';
import { groupPosts } from '../../services/feed/resources.js';
import { ClosedPost } from './ClosedPost.jsx';
import { PostList } from './PostList.jsx';
import { usePostList } from './usePostList.js';
import { WritePrompt } from './WritePrompt.jsx';

export function GroupPostsScreen({ route }) {
  const t = useT();
  const { groupId } = route.params;
  const found = useGroup(groupId);
  const group = found.data;
  const posts = usePostList(groupPosts(groupId, t.language), (post) => post.group?.id === groupId);
  if (!group && posts.items.length === 0) return <SavedView saved={found} />;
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
