import { excerptOf } from '@haatbaat/domain/feed/posts.js';
import { linkTo } from '@haatbaat/domain/links.js';
import { cutText } from '@haatbaat/domain/text/length.js';
import { useNavigation } from '@react-navigation/native';
import { offer } from '../../components/offer.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { shareText } from '../../services/device/share';
import { savePreview } from '../../services/feed/openLists.js';
import { deletePost } from '../../services/feed/posts.js';
import { setLike } from '../../services/feed/reactions.js';
import { toastError } from '../../stores/feedback.js';
import { agreesToDelete } from './WritingMenu.jsx';

const CHAT_CARD_TITLE = 80;

export function usePostActions(post, onDeleted) {
  const t = useT();
  const session = useSession();
  const navigation = useNavigation();
  const { id } = post;

  async function openFromCard(screen, params) {
    await savePreview(session, id);
    navigation.push(screen, params);
  }

  async function share() {
    // Only its author may take a post's words beyond its audience. Others pass on a link.
    const words = (post.authorId === session.uid && excerptOf(post.text)) || t('feed.sharedTitle');
    const card = { kind: 'post', id, title: cutText(words, CHAT_CARD_TITLE) };
    const options = [
      { icon: 'repeat', label: t('feed.repost'), run: () => openFromCard('NewPost', { sharing: id }) },
      {
        icon: 'chatbubbles-outline',
        label: t('feed.shareInChat'),
        run: () => navigation.navigate('ShareInChat', { card }),
      },
      {
        icon: 'share-social-outline',
        label: t('feed.shareOutside'),
        run: () => shareText(`${words}\n${linkTo(session.settings, `post/${id}`)}`),
      },
    ];
    await offer(t('common.share'), options);
  }

  async function remove() {
    if (!(await agreesToDelete(t, 'post'))) return;
    await deletePost(session, id);
    onDeleted?.();
  }

  return {
    open: () => openFromCard('Post', { postId: id }).catch(toastError),
    like: () => setLike(session, id, !post.liked).catch(toastError),
    share,
    remove: () => remove().catch(toastError),
  };
}
