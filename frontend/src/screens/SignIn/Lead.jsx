import { StyleSheet } from 'react-native';
import { IconDisc, Stack, Text } from '../../components/index.js';
import { space } from '../../constants/theme.js';

/** The picture, question and hint that open each step of signing in. */
export function Lead({ icon, title, hint }) {
  return (
    <Stack gap="xs" style={styles.lead}>
      <IconDisc name={icon} size={56} />
      <Text variant="price">{title}</Text>
      {hint ? <Text color="secondary">{hint}</Text> : null}
    </Stack>
  );
}

export const digitStyles = StyleSheet.create({
  number: { fontSize: 20, letterSpacing: 1 },
  code: { fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});

const styles = StyleSheet.create({
  lead: { marginVertical: space.sm },
});
