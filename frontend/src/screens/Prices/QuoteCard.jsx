import { StyleSheet } from 'react-native';
import { Card, CropPicture, PictureRow, screenContent, Text } from '../../components/index.js';
import { space } from '../../constants/theme.js';

/** A titled card of QuoteRows. In a list it may come in pieces, of which one `opens` it and one `closes` it. */
export function QuoteCard({ crop, title, hint, opens = true, closes = true, children }) {
  return (
    <Card gap="none" style={[styles.card, !opens && styles.joinedAbove, !closes && styles.joinedBelow]}>
      {opens && (
        <PictureRow style={styles.top} picture={<CropPicture crop={crop} size={40} />}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {hint && (
            <Text variant="caption" color="secondary">
              {hint}
            </Text>
          )}
        </PictureRow>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  joinedAbove: { marginTop: -screenContent.gap, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  top: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
