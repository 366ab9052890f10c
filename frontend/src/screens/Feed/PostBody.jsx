import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ErrorNotice, Text } from '../../components/index.js';
import { PhotoViewer } from '../../components/PhotoViewer.jsx';
import { VideoPlayer } from '../../components/VideoPlayer.jsx';
import { space } from '../../constants/theme.js';
import { useLoadable } from '../../hooks/useLoadable.js';
import { useSaved } from '../../hooks/useSaved.js';
import { useT } from '../../i18n/language.js';
import { restOfPost } from '../../services/feed/resources.js';
import { PhotoGrid } from './PhotoGrid.jsx';

/** A post's words and pictures. The rest of a long text, and the full photos, are fetched only when tapped. */
export function PostBody({ post, autoPlay }) {
  const t = useT();
  const loadable = useLoadable();
  const { text, more, thumbs = [], video } = post;
  const [expanded, setExpanded] = useState(false);
  const [viewing, setViewing] = useState(null);
  const rest = useSaved(
    (expanded && more) || (viewing !== null && !post.photoUrls) ? restOfPost(post.id) : null,
  );
  const wholeText = expanded && rest.data?.text;
  const photoUrls = post.photoUrls ?? rest.data?.photoUrls;

  return (
    <>
      {text ? <Text selectable>{wholeText || (more ? `${text.trimEnd()}…` : text)}</Text> : null}
      {more && !wholeText && (
        <>
          <Button
            compact
            kind="plain"
            icon="chevron-down"
            label={t('feed.more')}
            busy={expanded && rest.loading}
            onPress={expanded ? rest.refresh : () => setExpanded(true)}
            style={styles.more}
          />
          {expanded && <ErrorNotice error={rest.error} />}
        </>
      )}
      {thumbs.length > 0 && <PhotoGrid thumbs={thumbs.map((url) => ({ url }))} onOpen={setViewing} />}
      {loadable(video?.url) && (
        <VideoPlayer
          uri={video.url}
          posterUrl={loadable(video.thumbUrl)}
          durationSec={video.durationSec}
          sizeBytes={video.sizeBytes}
          autoPlay={autoPlay}
        />
      )}
      <PhotoViewer
        photos={thumbs.map((thumb, index) => ({
          thumbUrl: loadable(thumb),
          url: loadable(photoUrls?.[index]),
        }))}
        index={viewing}
        error={rest.error}
        onClose={() => setViewing(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  more: { marginLeft: -space.md, marginVertical: -space.md },
});
