import { StyleSheet } from 'react-native';
import { Card, CropPicture, PictureRow, Text } from '../../components/index.js';
import { space } from '../../constants/theme.js';

/** A titled card of QuoteRows. */
export function QuoteCard({ crop, title, hint, children }) {
  return (
    <Card gap="none" style={styles.card}>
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
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  top: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
