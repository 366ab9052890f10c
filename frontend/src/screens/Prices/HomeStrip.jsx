import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { StripPrices } from './StripPrices.jsx';
import { StripWeather } from './StripWeather.jsx';
import { useDistrict } from './useDistrict.js';

/** The weather beside three prices. Side by side they leave most of a small screen to the tabs. */
export function HomeStrip() {
  const navigation = useNavigation();
  const district = useDistrict();
  return (
    <Row align="stretch" style={styles.strip}>
      {district.saved.data && (
        <StripWeather {...district} onPress={() => navigation.navigate('Info', { section: 'weather' })} />
      )}
      <StripPrices {...district} onPress={() => navigation.navigate('Info', { section: 'prices' })} />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: 6,
    minHeight: 134,
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
    backgroundColor: colors.forest,
  },
});
