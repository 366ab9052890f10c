import { formatDuration } from '@haatbaat/domain/dates.js';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TOUCH_TARGET } from '../constants/theme.js';
import { useT } from '../i18n/language.js';
import { inkOf } from './Text.jsx';

const THUMB = 16;
const STEPS = 20;
const DIRECTIONS = { increment: 1, ArrowRight: 1, ArrowUp: 1, decrement: -1, ArrowLeft: -1, ArrowDown: -1 };

/** Tap or drag to a place in a recording. Times are in seconds. */
export function SeekBar({ position, duration, onSeek, color = 'green', style }) {
  const t = useT();
  const track = useRef({ left: 0, width: 1 });
  const [dragged, setDragged] = useState(null);
  const shown = Math.min(dragged ?? position, duration);
  const done = `${duration > 0 ? (shown / duration) * 100 : 0}%`;
  const ink = { backgroundColor: inkOf(color) };

  const timeAt = ({ pageX }) =>
    Math.max(0, Math.min((pageX - track.current.left) / track.current.width, 1)) * duration;
  const step = (name) => DIRECTIONS[name] && onSeek(position + (DIRECTIONS[name] * duration) / STEPS);

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('media.position')}
      aria-valuemin={0}
      aria-valuemax={Math.floor(duration)}
      aria-valuenow={Math.floor(shown)}
      aria-valuetext={`${formatDuration(shown)} / ${formatDuration(duration)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
      onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => duration > 0}
      onResponderGrant={({ nativeEvent }) => {
        track.current.left = nativeEvent.pageX - nativeEvent.locationX;
        setDragged(timeAt(nativeEvent));
      }}
      onResponderMove={({ nativeEvent }) => setDragged(timeAt(nativeEvent))}
      onResponderRelease={({ nativeEvent }) => {
        onSeek(timeAt(nativeEvent));
        setDragged(null);
      }}
      onResponderTerminate={() => setDragged(null)}
      style={[styles.bar, style]}
    >
      <View style={[styles.line, styles.whole, ink]} />
      <View style={[styles.line, ink, { width: done }]} />
      <View style={[styles.thumb, ink, { left: done }]} />
    </View>
  );
}

const part = { position: 'absolute', borderRadius: radius.pill, pointerEvents: 'none' };
const styles = StyleSheet.create({
  bar: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    marginHorizontal: THUMB / 2,
    userSelect: 'none',
    touchAction: 'pan-y',
  },
  line: { ...part, height: 5 },
  whole: { width: '100%', opacity: 0.3 },
  thumb: { ...part, width: THUMB, height: THUMB, marginLeft: -THUMB / 2 },
});
