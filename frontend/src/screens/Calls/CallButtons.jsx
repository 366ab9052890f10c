import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { usePerson } from '../Chat/useChat.js';
import { useDial } from './useCall.js';

export function CallButtons({ peerId }) {
  const t = useT();
  const dial = useDial();
  const peer = usePerson(peerId);
  const voice = { icon: 'call', size: 22, color: 'lime', onPress: () => dial({ peerId, video: false }) };

  // It still dials, because they may have got the app since we last heard.
  if (peer && !peer.publicKey)
    return <IconButton {...voice} label={t('calls.unreachable')} style={styles.faded} />;
  return (
    <>
      <IconButton
        icon="videocam"
        color="lime"
        label={t('calls.video')}
        onPress={() => dial({ peerId, video: true })}
      />
      <IconButton {...voice} label={t('calls.voice')} />
    </>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.45 },
});
