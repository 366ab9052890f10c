import { MAX_POST_PHOTOS, postSchema } from '@haatbaat/domain/feed/schema.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { useGroups } from '../../hooks/useGroups.js';
import { useMember } from '../../hooks/useMember.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { pickVideo } from '../../services/device/pickers.js';
import { dropAttachments } from '../../services/feed/attachments.js';
import { keepVideo } from '../../services/feed/keepVideo.js';
import { publishPost } from '../../services/feed/posts.js';
import { choose } from '../../stores/feedback.js';

/** The form of a new post, or of a repost of the card `original`. `groupId` picks the audience to begin with. */
export function useNewPost({ draft, groupId, original, onPosted }) {
  const t = useT();
  const session = useSession();
  const { account } = useMember();
  const { joined } = useGroups();

  const form = useForm({
    schema: postSchema,
    initialValues: { text: '', photos: [], video: null, groupId: null, repostOf: original?.id ?? null },
    draft: { ...draft, value: { ...draft.value, ...(groupId && { groupId }) } },
    async onSubmit(post) {
      if (account.suspended) throw new AppError('access/suspended');
      const group = joined.find(({ id }) => id === post.groupId);
      if (post.groupId && !group) throw new AppError('feed/no-audience');
      await publishPost(session, { ...post, group, original });
      onPosted();
    },
  });
  const { photos, video } = form.values;

  const photoPicker = usePhotoPicker({
    name: 'post',
    max: MAX_POST_PHOTOS - photos.length,
    withThumbnail: true,
    onPicked: (picked) => form.set({ photos: [...photos, ...picked] }),
  });

  const videoPicker = useAction(async () => {
    const source = await choose({
      title: t('feed.video'),
      options: [
        { value: 'camera', icon: 'videocam-outline', label: t('common.camera') },
        { value: 'gallery', icon: 'images-outline', label: t('common.gallery') },
      ],
    });
    const picked = source && (await pickVideo(source));
    if (picked) form.set({ video: await keepVideo(session, picked) });
  });

  return {
    form,
    groups: joined,
    photoPicker,
    videoPicker,
    canAddPhoto: !video && !videoPicker.busy && photos.length < MAX_POST_PHOTOS,
    canAddVideo: !video && !photoPicker.busy && photos.length === 0,
    removePhoto(photo) {
      form.set({ photos: photos.filter(({ keptAs }) => keptAs !== photo.keptAs) });
      dropAttachments(session, { photos: [photo] });
    },
    removeVideo() {
      form.set({ video: null });
      dropAttachments(session, { video });
    },
  };
}
