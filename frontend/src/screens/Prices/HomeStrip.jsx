import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Row, Stack, UpdatedLabel } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { StripPrices } from './StripPrices.jsx';
import { StripWeather } from './StripWeather.jsx';
import { useDistrict } from './useDistrict.js';

/** The weather beside three prices. Side by side they leave most of a small screen to the tabs. */
export function HomeStrip() {
  const navigation = useNavigation();
  const district = useDistrict();
  const { data, savedAt, error } = district.saved;
  return (
    <Stack gap="xs" style={styles.strip}>
      <Row align="stretch" style={styles.cards}>
        {data && (
          <StripWeather {...district} onPress={() => navigation.navigate('Info', { section: 'weather' })} />
        )}
        <StripPrices {...district} onPress={() => navigation.navigate('Info', { section: 'prices' })} />
      </Row>
      {error && <UpdatedLabel saved={{ savedAt }} color="onForestSoft" />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.sm, paddingBottom: space.sm, backgroundColor: colors.forest },
  cards: { gap: 6, minHeight: 126 },
});
