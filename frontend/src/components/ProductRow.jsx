import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { describeCard } from '@haatbaat/domain/catalogue/wording.js';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme.js';
import { useTextScale } from '../hooks/useTextScale';
import { useT } from '../i18n/language.js';
import { Pill } from './Badge.jsx';
import { Row, Stack } from './Layout.jsx';
import { ProductPicture } from './ProductPicture.jsx';
import { DiscountTag, ProductPrice } from './ProductPrice.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

// Room for a long Tamil word. With large text, the facts move under the picture to keep it.
const FACTS_WIDTH = 140;

/** One catalogue card as a button: picture, name, pack, brand and price. One that is sold out is grey. */
export function ProductRow({ card, compact = false, onPress }) {
  const t = useT();
  const textScale = useTextScale();
  const { name, brand, packSize, category, image, largeImage, soldOut } = card;
  return (
    <Touchable label={describeCard(t, card)} onPress={onPress} style={styles.row}>
      <View>
        <ProductPicture
          uri={image}
          large={largeImage}
          tagged={!compact}
          category={category}
          size={compact ? 72 : 104}
          style={soldOut && styles.greyed}
        />
        {!compact && <DiscountTag card={card} />}
      </View>
      <Stack gap="xs" style={[styles.facts, { flexBasis: FACTS_WIDTH * textScale }]}>
        <Text bold color={soldOut ? 'secondary' : 'text'}>
          {name}
        </Text>
        <Row wrap gap="none" style={styles.chips}>
          <Pill label={formatPack(t, packSize)} />
          <Text variant="caption" color="secondary">
            {brand}
          </Text>
        </Row>
        <ProductPrice card={card} />
        {soldOut && <Pill dot tone="danger" label={t('catalogue.outOfStock')} />}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
  facts: { flexGrow: 1, flexShrink: 1 },
  chips: { columnGap: space.sm },
  greyed: { opacity: 0.45, backgroundColor: colors.rule },
});
