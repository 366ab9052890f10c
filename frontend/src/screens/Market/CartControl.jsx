import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../components/index.js';
import { QuantityStepper } from '../../components/QuantityStepper.jsx';
import { useCart } from '../../hooks/useCart.js';
import { useT } from '../../i18n/language.js';

/** "Add to cart", and once it is in the cart, its quantity and the way there. */
export function CartControl({ card, inList = false }) {
  const t = useT();
  const navigation = useNavigation();
  const cart = useCart();
  const qty = cart.qtyOf(card.id);
  const name = `${card.name}, ${formatPack(t, card.packSize)}`;
  const kind = inList ? 'secondary' : 'primary';

  if (qty === 0) {
    const label = t('catalogue.addToCart');
    return (
      <Button
        kind={kind}
        icon="cart-outline"
        label={label}
        spokenLabel={inList ? `${label}: ${name}` : label}
        onPress={() => cart.add(card)}
      />
    );
  }
  return (
    <Row wrap align="stretch">
      <QuantityStepper name={name} qty={qty} onStep={(by) => cart.step(card.id, by)} style={styles.half} />
      <Button
        icon="cart"
        label={t('catalogue.goToCart')}
        onPress={() => navigation.navigate('Cart')}
        style={styles.half}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, maxWidth: '100%' },
});
