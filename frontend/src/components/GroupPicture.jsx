import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../constants/theme.js';
import { CropPicture } from './CropPicture.jsx';
import { Icon } from './Icon.jsx';

const TOPIC_ICONS = {
  general: 'people',
  soil: 'layers',
  water: 'water',
  organic: 'leaf',
  livestock: 'paw',
  machines: 'construct',
  selling: 'cash',
  schemes: 'document-text',
};

/** A forum's crop or topic on a tile. `children` may cover it. */
export function GroupPicture({ group: { cropId, topic }, size = 48, children }) {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {TOPIC_ICONS[topic] ? (
        <Icon name={TOPIC_ICONS[topic]} size={size * 0.55} color="green" />
      ) : (
        <CropPicture crop={cropId} size={size * 0.75} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.wash,
  },
});
