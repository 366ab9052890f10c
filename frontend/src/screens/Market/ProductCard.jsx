import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/index.js';
import { ProductRow } from '../../components/ProductRow.jsx';
import { colors, space } from '../../constants/theme.js';
import { CartControl } from './CartControl.jsx';

export const ProductCard = memo(function ProductCard({ card }) {
  const navigation = useNavigation();
  return (
    <Card style={[styles.card, card.soldOut && styles.greyed]}>
      <ProductRow card={card} onPress={() => navigation.navigate('Product', { productId: card.id })} />
      {!card.soldOut && <CartControl inList card={card} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md },
  greyed: { backgroundColor: colors.hairline },
});
