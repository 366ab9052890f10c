import { discountPercent } from '@haatbaat/domain/catalogue/product.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../constants/theme.js';
import { useT } from '../i18n/language.js';
import { Row } from './Layout.jsx';
import { Text } from './Text.jsx';

/** The price, and beside it the MRP, which is struck through when the price is lower. */
export function ProductPrice({ card: { pricePaise, mrpPaise, soldOut }, variant = 'price' }) {
  const t = useT();
  return (
    <Row wrap gap="none" align="baseline" style={styles.prices}>
      <Text variant={variant} color={soldOut ? 'secondary' : 'green'}>
        {formatRupees(pricePaise)}
      </Text>
      <Text variant="caption" color="secondary">
        {`${t('catalogue.mrp')} `}
        <Text variant="caption" color="secondary" style={pricePaise < mrpPaise && styles.struck}>
          {formatRupees(mrpPaise)}
        </Text>
      </Text>
    </Row>
  );
}

/** Sits in the top corner of a picture. */
export function DiscountTag({ card, variant = 'small' }) {
  const t = useT();
  const percent = discountPercent(card);
  if (percent === 0) return null;
  return (
    <View style={[styles.tag, card.soldOut && styles.greyed]}>
      <Text bold variant={variant} color={card.soldOut ? 'white' : 'lime'} maxFontSizeMultiplier={1.1}>
        {t('catalogue.percentOff', { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { columnGap: space.sm },
  struck: { textDecorationLine: 'line-through' },
  tag: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderTopLeftRadius: radius.control,
    borderBottomRightRadius: radius.chip,
    backgroundColor: colors.forest,
  },
  greyed: { backgroundColor: colors.secondary },
});
