import { MAX_POST_LENGTH } from '@haatbaat/domain/feed/schema.js';
import { GroupPicture } from '../../components/GroupPicture.jsx';
import {
  Button,
  ErrorNotice,
  IconDisc,
  Notice,
  SavedView,
  Screen,
  SelectField,
  TextField,
} from '../../components/index.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { postPage } from '../../services/feed/resources.js';
import { toast } from '../../stores/feedback.js';
import { Attachments } from './Attachments.jsx';
import { ClosedPost } from './ClosedPost.jsx';
import { Original } from './Original.jsx';
import { useNewPost } from './useNewPost.js';
import { useOnSent } from './useOnSent.js';
import { useWithOwnCard } from './useWithOwnCard.js';

const COUNT_FROM = MAX_POST_LENGTH * 0.9;

function PostForm({ navigation, draft, groupId, original }) {
  const t = useT();
  const { uid } = useSession();
  const online = useOnline();

  function onPosted() {
    toast(t(online ? 'feed.onItsWay' : 'common.savedForLater'));
    navigation.goBack();
  }
  const post = useNewPost({ draft, groupId, original, onPosted });
  const { form } = post;
  const { length } = form.values.text;
  const audiences = [
    { value: null, label: t('friends.sections.accepted'), picture: <IconDisc name="people" size={32} /> },
    ...post.groups.map((group) => ({
      value: group.id,
      label: group.name,
      picture: <GroupPicture group={group} size={32} />,
    })),
  ];

  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button
        icon="send"
        label={t('feed.publish')}
        busy={form.busy}
        disabled={post.photoPicker.busy || post.videoPicker.busy}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <TextField
        multiline
        icon="create-outline"
        label={t('feed.text')}
        placeholder={t(original ? 'feed.repostPrompt' : 'feed.prompt')}
        hint={length >= COUNT_FROM ? `${length} / ${MAX_POST_LENGTH}` : null}
        {...form.field('text')}
      />
      {!original && <Attachments post={post} />}
      <SelectField
        icon="eye-outline"
        label={t('feed.audience')}
        options={audiences}
        {...form.field('groupId')}
      />
      {original && original.authorId !== uid && (
        <Notice
          icon="lock-closed"
          text={
            original.group
              ? t('feed.onlyForGroup', { group: original.group.name })
              : t('feed.repostForFriends')
          }
        />
      )}
      {original && <Original post={original} />}
    </Screen>
  );
}

/** Sharing a repost shares the post inside it, so reposts never nest. */
function RepostForm({ page, ...props }) {
  const members = useWithOwnCard(page.members);
  const original = page.post.original ?? page.post;
  if (original.closed) return <ClosedPost large group={original.group} />;
  return <PostForm {...props} original={{ author: members[original.authorId], ...original }} />;
}

/** `sharing` is the id of a post to repost. */
export function NewPostScreen({ route, navigation }) {
  const t = useT();
  const { groupId, sharing } = route.params ?? {};
  const draft = useDraft(sharing ? `repost/${sharing}` : 'post');
  const shared = useSaved(sharing ? postPage(sharing, t.language) : null);
  useOnSent('membership', shared.refresh);
  if (!draft.loaded) return null;
  if (!sharing) return <PostForm navigation={navigation} draft={draft} groupId={groupId} />;
  return (
    <SavedView saved={shared}>
      {(page) => <RepostForm navigation={navigation} draft={draft} page={page} />}
    </SavedView>
  );
}
