import { formatDuration } from '@haatbaat/domain/dates.js';
import { formatSize } from '@haatbaat/domain/files.js';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ErrorNotice,
  IconButton,
  IconDisc,
  ProgressBar,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../components/index.js';
import { PhotoViewer } from '../../components/PhotoViewer.jsx';
import { VideoPlayer } from '../../components/VideoPlayer.jsx';
import { VoicePlayer } from '../../components/VoicePlayer.jsx';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { shareFile } from '../../services/device/share';
import { toastError } from '../../stores/feedback.js';
import { TYPE_ICONS } from './messageWords.js';
import { useAttachment } from './useAttachment.js';

const shapeOf = ({ width, height }) => Math.min(Math.max(width / height || 1, 0.75), 2);

function Photo({ uri, aspectRatio, onLongPress }) {
  const t = useT();
  const [viewed, setViewed] = useState(null);
  return (
    <>
      <Touchable label={t('chat.types.photo')} onPress={() => setViewed(0)} onLongPress={onLongPress}>
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={[styles.picture, { aspectRatio }]}
        />
      </Touchable>
      <PhotoViewer photos={[{ url: uri }]} index={viewed} onClose={() => setViewed(null)} />
    </>
  );
}

function FileButton({ type, attachment: { name, sizeBytes, durationSec }, icon, action, ...props }) {
  const t = useT();
  const title = name || t(`chat.types.${type}`);
  const facts = [durationSec && formatDuration(durationSec), formatSize(sizeBytes)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable label={`${action}: ${title}, ${facts}`} style={styles.tile} {...props}>
      <IconDisc name={icon} />
      <Stack grow gap="none">
        <Text bold numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {facts}
        </Text>
      </Stack>
    </Touchable>
  );
}

function Transfer({ label, fraction, sizeBytes, onCancel }) {
  const t = useT();
  return (
    <Row style={styles.transfer}>
      <Stack grow gap="xs">
        <ProgressBar label={label} fraction={fraction} />
        <Text variant="small" color="body">
          {[fraction * sizeBytes, sizeBytes].map(formatSize).join(' / ')}
        </Text>
      </Stack>
      <IconButton icon="close-circle" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

export function Attachment({ message, mine, onLongPress }) {
  const t = useT();
  const { file, uri, fraction, error, download, cancel } = useAttachment(message);
  const {
    type,
    content: { attachment },
  } = message;
  const { durationSec, sizeBytes } = attachment;
  const tile = { type, attachment, onLongPress };

  const drawers = {
    photo: () => <Photo uri={uri} aspectRatio={shapeOf(attachment)} onLongPress={onLongPress} />,
    voice: () => <VoicePlayer uri={uri} durationSec={durationSec} onDark={mine} style={styles.voice} />,
    video: () => (
      <VideoPlayer
        uri={uri}
        durationSec={durationSec}
        sizeBytes={sizeBytes}
        aspectRatio={Math.max(shapeOf(attachment), 1)}
        style={styles.picture}
      />
    ),
    file: () => (
      <FileButton
        {...tile}
        icon={TYPE_ICONS.file}
        action={t('common.share')}
        onPress={() => shareFile({ ...file, uri }).catch(toastError)}
      />
    ),
  };
  return (
    <Stack gap="xs" style={styles.attachment}>
      {uri ? (
        drawers[type]()
      ) : (
        <FileButton
          {...tile}
          icon={file ? TYPE_ICONS[type] : 'download'}
          action={t('chat.download')}
          onPress={download}
        />
      )}
      {(fraction !== undefined || message.state === 'sending') && (
        <Transfer
          label={t(message.unsent ? 'common.sending' : 'chat.download')}
          fraction={fraction ?? (message.upload ? 1 : 0)}
          sizeBytes={sizeBytes}
          onCancel={cancel}
        />
      )}
      <ErrorNotice error={error} />
    </Stack>
  );
}

const INNER_RADIUS = radius.control - space.xs;
const styles = StyleSheet.create({
  attachment: { width: 264, maxWidth: '100%' },
  picture: { width: '100%', borderRadius: INNER_RADIUS },
  voice: { paddingHorizontal: space.xs, paddingTop: space.xs },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: INNER_RADIUS,
    backgroundColor: colors.wash,
  },
  transfer: { paddingLeft: space.md, borderRadius: INNER_RADIUS, backgroundColor: colors.wash },
});
