import { useStore } from 'zustand';
import { PendingWrite, ProgressBar } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { uploadProgress } from '../../services/feed/attachments.js';
import { KeptVideo } from './KeptVideo.jsx';
import { PhotoGrid } from './PhotoGrid.jsx';

/** The pictures and the state of a post that waits in the queue. */
export function UnsentPost({ item, onDiscard }) {
  const t = useT();
  const { photos, video } = item.payload;
  const fraction = useStore(uploadProgress, (byPost) => byPost[item.id] ?? 0);
  return (
    <>
      {photos.length > 0 && <PhotoGrid thumbs={photos.map(({ thumbnail }) => ({ file: thumbnail }))} />}
      {video && <KeptVideo video={video} />}
      {item.state === 'pending' && fraction > 0 && (
        <ProgressBar label={t('common.sending')} fraction={fraction} />
      )}
      <PendingWrite item={item} onDiscard={onDiscard} />
    </>
  );
}
