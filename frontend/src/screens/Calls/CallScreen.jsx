import { isPermissionRefusal } from '@haatbaat/domain/errors.js';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Avatar, Icon, IconButton, Notice, Pill, Row, Stack, Text } from '../../components/index.js';
import { colors, MAX_APP_WIDTH, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { openPermissionSettings } from '../../services/device/permissionSettings';
import { CallControls } from './CallControls.jsx';
import { CallPicture } from './CallPicture';
import { usePeerCard, useStatusText } from './useCall.js';

function Status({ call, running }) {
  return (
    <Text
      center
      role={running ? 'timer' : 'status'}
      aria-live={running ? 'off' : 'polite'}
      variant="heading"
      color="lime"
    >
      {useStatusText(call)}
    </Text>
  );
}

function Notices({ state: { phase, error, video, slow, peerMuted }, onMinimise }) {
  const t = useT();
  const going = phase !== 'over';
  const toSettings = {
    label: t('common.openSettings'),
    icon: 'settings-outline',
    onPress() {
      onMinimise();
      openPermissionSettings();
    },
  };
  return (
    <>
      {going && peerMuted && <Pill icon="mic-off" label={t('calls.peerMuted')} style={styles.centred} />}
      {going && video && slow && (
        <Notice tone="warn" icon="videocam-off" text={t('errors.call/voice-only')} />
      )}
      {error && (
        <Notice tone="warn" text={t.error(error)} action={isPermissionRefusal(error) && toSettings} />
      )}
    </>
  );
}

export function CallScreen({ call, onMinimise }) {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const state = useStore(call.store);
  const { phase, video, camera, facing, peerCamera, peerVideo } = state;
  const { name, photoUrl } = usePeerCard(state.peerId);
  const seen = phase === 'connected' && peerCamera && peerVideo;

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom + space.md }]}>
      {seen ? <CallPicture stream={peerVideo} /> : <View style={styles.sun} />}
      <Row gap="xs" style={[styles.bar, seen && styles.backed]}>
        <IconButton icon="chevron-down" color="lime" label={t('calls.minimise')} onPress={onMinimise} />
        <Icon name="lock-closed" size={14} color="onForestSoft" />
        <Text variant="caption" color="onForestSoft" maxFontSizeMultiplier={1.3} style={styles.fill}>
          {seen ? name : t('calls.private')}
        </Text>
        {seen && <Status running call={call} />}
      </Row>
      <ScrollView contentContainerStyle={styles.middle}>
        <Stack gap="xs" align="center" style={styles.person}>
          {!seen && (
            <>
              <Avatar name={name} photoUrl={photoUrl} size={camera ? 72 : 112} />
              <Text center role="heading" variant="title" color="onForest">
                {name ?? t('common.loading')}
              </Text>
              <Text center color="onForestSoft">
                {t(video ? 'calls.video' : 'calls.voice')}
              </Text>
              <Status running={phase === 'connected'} call={call} />
            </>
          )}
        </Stack>
        <Notices state={state} onMinimise={onMinimise} />
      </ScrollView>
      {camera && (
        <View style={styles.ownPicture}>
          <CallPicture onTop stream={camera} mirror={facing === 'user'} />
        </View>
      )}
      <CallControls call={call} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    overflow: 'hidden',
    paddingHorizontal: space.md,
    backgroundColor: colors.forest,
  },
  sun: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 190,
    height: 190,
    borderBottomLeftRadius: 190,
    backgroundColor: colors.forestRaised,
  },
  bar: { marginTop: space.sm, paddingRight: space.lg, borderRadius: radius.pill },
  backed: { backgroundColor: colors.forest },
  fill: { flex: 1 },
  middle: { flexGrow: 1, gap: space.sm },
  person: { flexGrow: 1, justifyContent: 'center' },
  centred: { alignSelf: 'center' },
  ownPicture: {
    alignSelf: 'flex-end',
    width: 90,
    height: 120,
    borderWidth: 2,
    borderColor: colors.white,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.black,
  },
});
