import { MAX_QTY } from '@haatbaat/domain/orders/limits.js';
import { StyleSheet } from 'react-native';
import { colors, radius } from '../constants/theme.js';
import { useT } from '../i18n/language.js';
import { IconButton } from './Button.jsx';
import { Row } from './Layout.jsx';
import { Text } from './Text.jsx';

/** How many of the product called `name`. `onStep` gets 1 or -1; a step down from one removes it. */
export function QuantityStepper({ name, qty, onStep, style }) {
  const t = useT();
  const last = qty <= 1;
  return (
    <Row spread gap="none" style={[styles.stepper, style]}>
      <IconButton
        icon={last ? 'trash-outline' : 'remove'}
        size={last ? 20 : 24}
        color="green"
        label={`${t(last ? 'common.remove' : 'orders.cart.less')}: ${name}`}
        onPress={() => onStep(-1)}
      />
      <Text center variant="heading" aria-live="polite" style={styles.qty}>
        {qty}
      </Text>
      <IconButton
        icon="add"
        color="green"
        label={`${t('orders.cart.more')}: ${name}`}
        disabled={qty >= MAX_QTY}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.control, backgroundColor: colors.tint },
  qty: { minWidth: 28 },
});
