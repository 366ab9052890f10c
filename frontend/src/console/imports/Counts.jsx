import { groupDigits } from '@haatbaat/domain/money.js';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../../components/index.js';
import { radius, space, tones } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';

const TONES = { added: 'good', changed: 'info', unchanged: 'neutral', leftOut: 'warn' };
const NOT_YET = '…';

export function Counts({ counts }) {
  const t = useT();
  return (
    <Row gap="md" align="stretch">
      {Object.entries(TONES).map(([name, tone]) => {
        const label = t(`console.imports.counts.${name}`);
        const figure = name in counts ? groupDigits(counts[name]) : NOT_YET;
        return (
          <Stack
            key={name}
            grow
            gap="none"
            role="group"
            aria-label={`${label}: ${figure}`}
            style={[styles.count, { backgroundColor: tones[tone].ground }]}
          >
            <Text variant="title" color={tone}>
              {figure}
            </Text>
            <Text variant="caption" color="body">
              {label}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: radius.control },
});
