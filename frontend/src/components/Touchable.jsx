import { Pressable, StyleSheet } from 'react-native';

// Android crashes on a state that is not a boolean, such as null or a count.
const asState = (value) => (value === undefined ? value : Boolean(value));

/** Anything that can be tapped. It dims under the finger, and `onPress` gets no event. */
export function Touchable({ label, role = 'button', disabled, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
      // Android leaves a view disabled until it is given an outright false.
      disabled={Boolean(disabled)}
      aria-busy={asState(props['aria-busy'])}
      aria-checked={asState(props['aria-checked'])}
      aria-selected={asState(props['aria-selected'])}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
