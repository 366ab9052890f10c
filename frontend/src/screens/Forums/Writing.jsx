// The parts that a question, a follow-up and an answer share. One that is `queued` has its files on the phone.
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, PendingWrite, Touchable } from '../../components/index.js';
import { PhotoViewer } from '../../components/PhotoViewer.jsx';
import { VoicePlayer } from '../../components/VoicePlayer.jsx';
import { colors, radius, space } from '../../constants/theme.js';
import { useKeptUri } from '../../hooks/useKeptUri.js';
import { useLoadable } from '../../hooks/useLoadable.js';
import { useSession } from '../../hooks/useSession.js';
import { useT } from '../../i18n/language.js';
import { discardWriting } from '../../services/forums/writing.js';
import { confirm } from '../../stores/feedback.js';
import { WrittenText } from './WrittenText.jsx';

function Photo({ url, thumbUrl }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable label={t('forums.openPhoto')} onPress={() => setOpen(true)}>
        <Image source={thumbUrl ?? url} accessibilityLabel="" style={styles.photo} />
      </Touchable>
      <PhotoViewer photos={[{ url, thumbUrl }]} index={open ? 0 : null} onClose={() => setOpen(false)} />
    </>
  );
}

export function WritingContent({ writing }) {
  const t = useT();
  const session = useSession();
  const navigation = useNavigation();
  const { body, photo, voice, voiceSec, queued } = writing;
  const loadable = useLoadable();
  const [keptPhoto, keptVoice] = [useKeptUri(photo), useKeptUri(voice)];
  const photoUrl = queued ? keptPhoto : loadable(writing.photoUrl);
  const voiceUrl = queued ? keptVoice : loadable(writing.voiceUrl);

  async function discard() {
    const question = {
      title: t('forums.deleteTitle'),
      label: t('common.discard'),
      icon: 'trash-outline',
      danger: true,
    };
    if (!(await confirm(question))) return;
    if (queued.kind === 'question') navigation.goBack();
    await discardWriting(session, queued);
  }
  return (
    <>
      {voiceUrl && <VoicePlayer key={voiceUrl} uri={voiceUrl} durationSec={voice?.durationSec ?? voiceSec} />}
      {body ? (
        <WrittenText selectable language={writing.language}>
          {body}
        </WrittenText>
      ) : null}
      {photoUrl && <Photo url={photoUrl} thumbUrl={queued ? undefined : loadable(writing.thumbUrl)} />}
      <PendingWrite item={queued} onDiscard={discard} />
    </>
  );
}

export function MenuButton({ writing, onPress }) {
  const t = useT();
  if (writing.queued) return null;
  return (
    <IconButton
      icon="ellipsis-vertical"
      size={20}
      color="secondary"
      label={t('common.options')}
      onPress={onPress}
      style={styles.menu}
    />
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 9, borderRadius: radius.control, backgroundColor: colors.hairline },
  menu: { marginRight: -space.md },
});
