import { formatDuration } from '@haatbaat/domain/dates.js';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, TOUCH_TARGET } from '../constants/theme.js';
import { useVoiceRecorder } from '../hooks/useVoiceRecorder.js';
import { useT } from '../i18n/language.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Row, Stack } from './Layout.jsx';
import { Text } from './Text.jsx';

const SLIDE_TO_CANCEL = 80;
const LARGE_BUTTON = 88;

/** A finger holds the button. A screen reader or a keyboard cannot, so there one press starts and the next ends. */
function useRecordGesture({ recording, start, finish, cancel }, disabled) {
  const pressedAt = useRef(0);
  const [held, setHeld] = useState(true);

  function begin(byFinger) {
    setHeld(byFinger);
    start();
  }
  const toggle = () => disabled || (recording ? finish() : begin(false));

  const handlers = {
    onStartShouldSetResponder: () => !disabled,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent }) {
      pressedAt.current = nativeEvent.pageX;
      begin(true);
      // Keeps a scroll view on Android from taking the finger.
      return true;
    },
    onResponderMove: ({ nativeEvent }) => pressedAt.current - nativeEvent.pageX > SLIDE_TO_CANCEL && cancel(),
    onResponderRelease: finish,
    onResponderTerminate: cancel,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: toggle,
    // In a browser, a click that no pointer made has a count of 0.
    onClick: ({ nativeEvent }) => nativeEvent.detail === 0 && toggle(),
  };
  return { held, handlers };
}

function Progress({ seconds, held, onCancel, style }) {
  const t = useT();
  return (
    <Row spread style={style}>
      <Row gap="xs" role="timer" aria-label={t('media.voice.recording')}>
        <Icon name="radio-button-on" size={18} color="danger" />
        <Text bold color="danger" maxFontSizeMultiplier={1.3}>
          {formatDuration(seconds)}
        </Text>
      </Row>
      {held ? (
        <Row gap="none" style={styles.hint}>
          <Icon name="chevron-back" size={18} color="secondary" />
          <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
            {t('media.voice.slideToCancel')}
          </Text>
        </Row>
      ) : (
        <Button
          compact
          kind="danger"
          icon="trash-outline"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
    </Row>
  );
}

/**
 * Hold to record, slide left to cancel. The compact one goes last in a composer's row, and covers
 * the rest of that row while it records. The `large` one is a panel, with `label` under its button.
 */
export function VoiceRecorder({ onRecorded, large = false, label, disabled = false }) {
  const t = useT();
  const recorder = useVoiceRecorder(onRecorded);
  const { recording, seconds, cancel } = recorder;
  const { held, handlers } = useRecordGesture(recorder, disabled);
  const name = label ?? t('media.voice.record');

  const progress = recording && (
    <Progress
      seconds={seconds}
      held={held}
      onCancel={cancel}
      style={large ? styles.underButton : styles.overRow}
    />
  );
  const button = (
    <View
      accessible
      role="button"
      aria-label={recording ? t('media.voice.finish') : name}
      aria-disabled={disabled}
      style={[styles.button, large && styles.large, recording && styles.recording, disabled && styles.faded]}
      {...handlers}
    >
      <Icon name={recording && !held ? 'checkmark' : 'mic'} size={large ? 44 : 24} color="white" />
    </View>
  );

  if (!large) {
    return (
      <>
        {progress}
        {button}
      </>
    );
  }
  return (
    <Stack gap="sm" align="center" style={[styles.panel, recording && styles.recordingPanel]}>
      {button}
      {progress || (
        <Stack gap="none" style={styles.underButton}>
          <Text bold center color="green">
            {name}
          </Text>
          <Text center variant="caption" color="secondary">
            {t('media.voice.holdHint')}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.green,
    userSelect: 'none',
    touchAction: 'none',
  },
  large: { width: LARGE_BUTTON, height: LARGE_BUTTON },
  recording: { backgroundColor: colors.danger, transform: [{ scale: 1.12 }] },
  faded: { opacity: 0.4 },
  overRow: {
    position: 'absolute',
    inset: 0,
    paddingLeft: space.lg,
    paddingRight: TOUCH_TARGET + space.xl,
    backgroundColor: colors.card,
  },
  underButton: { alignSelf: 'stretch', minHeight: TOUCH_TARGET },
  hint: { flexShrink: 1 },
  cancel: { alignSelf: 'center' },
  panel: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.wash },
  recordingPanel: { backgroundColor: tones.danger.ground },
});
