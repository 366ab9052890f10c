import { EmptyState, Gone, Header, SavedView, Screen, Text, UpdatedLabel } from '../../components/index.js';
import { useFriendship } from '../../hooks/useFriendship.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { memberPosts } from '../../services/feed/resources.js';
import { memberPage } from '../../services/friends/members.js';
import { PostList } from '../Feed/PostList.jsx';
import { usePostList } from '../Feed/usePostList.js';
import { MemberAction } from './MemberAction.jsx';
import { MemberCard } from './MemberCard.jsx';
import { MemberMenu } from './MemberMenu.jsx';

function CardAndPosts({ member }) {
  const t = useT();
  const posts = usePostList(memberPosts(member.uid, t.language), ({ authorId }) => authorId === member.uid);
  const header = (
    <>
      <MemberCard member={member} />
      {posts.items.length > 0 && (
        <Text role="heading" variant="heading">
          {t('feed.posts')}
        </Text>
      )}
    </>
  );
  return (
    <PostList
      posts={posts}
      header={header}
      empty={<EmptyState icon="images-outline" title={t('feed.noPosts')} />}
    />
  );
}

export function MemberScreen({ route, navigation }) {
  const t = useT();
  const { uid } = route.params;
  const isSelf = useSession().uid === uid;
  const saved = useSaved(memberPage(uid));
  const friendship = useFriendship({ uid, name: saved.data?.name });

  function drawMember(member) {
    if (!member) return <Gone icon="person-outline" title={t('errors.friends/gone')} />;
    const showsPosts = isSelf || member.status === 'accepted';
    return (
      <Screen
        scroll={!showsPosts}
        onRefresh={saved.refresh}
        footer={<MemberAction member={member} friendship={friendship} />}
      >
        {showsPosts ? (
          <CardAndPosts key={uid} member={member} />
        ) : (
          <>
            <MemberCard member={member} />
            <UpdatedLabel onlyIfStale saved={saved} />
          </>
        )}
      </Screen>
    );
  }
  return (
    <>
      <Header
        title={t('friends.memberTitle')}
        onBack={navigation.goBack}
        actions={saved.data && !isSelf && <MemberMenu member={saved.data} friendship={friendship} />}
      />
      <SavedView saved={saved}>{drawMember}</SavedView>
    </>
  );
}
