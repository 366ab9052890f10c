import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Row, Text, Touchable } from '../../components/index.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { useDial, useSwitchboard } from './useCall.js';

const DISC = 60;
const WOULD_FAIL_AGAIN = ['call/not-friends', 'call/no-smartphone', 'call/other-phone'];

/** With `on` it is a switch. */
function Control({ icon, label, on, ground = on ? 'white' : 'forest', onPress }) {
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      label={label}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.disc, { backgroundColor: colors[ground] }]}>
        <Icon
          name={icon}
          size={28}
          color={on ? 'forest' : 'white'}
          style={ground === 'danger' && styles.putDown}
        />
      </View>
      <Text bold center variant="caption" color="onForest" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

function useControls(call) {
  const t = useT();
  const dial = useDial();
  const { dismiss } = useSwitchboard();
  const state = useStore(call.store);
  const { phase, peerId, video, camera, controls } = state;

  if (phase === 'over') {
    return [
      { icon: 'close', label: t('common.close'), onPress: dismiss },
      !state.connectedAt &&
        !WOULD_FAIL_AGAIN.includes(state.error?.code) && {
          icon: 'call',
          ground: 'green',
          label: t(state.outgoing ? 'calls.callAgain' : 'calls.callBack'),
          onPress: () => dial({ peerId, video }),
        },
    ];
  }
  if (phase === 'incoming' || phase === 'answering') {
    return [
      { icon: 'call', ground: 'danger', label: t('calls.decline'), onPress: call.decline },
      { icon: video ? 'videocam' : 'call', ground: 'green', label: t('calls.answer'), onPress: call.answer },
    ];
  }
  return [
    { icon: 'mic-off', label: t('calls.mute'), on: state.muted, onPress: controls.toggleMute },
    state.hasSpeakerSwitch && {
      icon: 'volume-high',
      label: t('calls.speaker'),
      on: state.speaker,
      onPress: controls.toggleSpeaker,
    },
    video &&
      !state.slow && {
        icon: camera ? 'videocam' : 'videocam-off',
        label: t('common.camera'),
        on: Boolean(camera),
        onPress: controls.toggleCamera,
      },
    camera &&
      state.canFlip && { icon: 'camera-reverse', label: t('calls.flip'), onPress: controls.flipCamera },
    { icon: 'call', ground: 'danger', label: t('calls.end'), onPress: call.hangUp },
  ];
}

export function CallControls({ call }) {
  return (
    <Row wrap align="flex-start" style={styles.panel}>
      {useControls(call)
        .filter(Boolean)
        .map((control) => (
          <Control key={control.label} {...control} />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'space-evenly',
    padding: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.forestRaised,
  },
  control: { alignItems: 'center', gap: space.xs, minWidth: 84, maxWidth: 140 },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  putDown: { transform: [{ rotate: '135deg' }] },
});
