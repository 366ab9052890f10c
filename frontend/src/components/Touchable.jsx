import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It dims under the finger, and `onPress` gets no event. */
export function Touchable({ label, role = 'button', onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
