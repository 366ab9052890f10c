import { ScrollView, StyleSheet } from 'react-native';
import { Card, Row, Stack } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { Brand } from './Brand.jsx';
import { LanguageSelect } from './LanguageSelect.jsx';

/** The frame of everything that comes before the pages. */
export function Doorway({ children }) {
  return (
    <ScrollView role="main" style={styles.ground} contentContainerStyle={styles.centre}>
      <Stack gap="xl" style={styles.column}>
        <Row spread>
          <Brand size={56} />
          <LanguageSelect />
        </Row>
        <Card gap="lg" style={styles.card}>
          {children}
        </Card>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.forest },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  column: { width: '100%', maxWidth: 460 },
  card: { padding: space.xl },
});
