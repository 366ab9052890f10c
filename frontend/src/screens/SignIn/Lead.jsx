import { StyleSheet } from 'react-native';
import { IconDisc, MaxTextScale, Stack, Text } from '../../components/index.js';
import { LARGE_TEXT_SCALE, MAX_INPUT_SCALE, space } from '../../constants/theme.js';
import { useTextScale } from '../../hooks/useTextScale';

/** The picture, question and hint that open each step of signing in. They leave the field in view. */
export function Lead({ icon, title, hint }) {
  return (
    <Stack gap="xs" style={styles.lead}>
      {useTextScale() < LARGE_TEXT_SCALE && <IconDisc name={icon} size={56} />}
      <MaxTextScale value={MAX_INPUT_SCALE}>
        <Text variant="price">{title}</Text>
        {hint ? <Text color="secondary">{hint}</Text> : null}
      </MaxTextScale>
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
