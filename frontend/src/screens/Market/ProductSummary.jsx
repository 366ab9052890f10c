import { LOW_STOCK } from '@haatbaat/domain/catalogue/product.js';
import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { describeUnitPrice } from '@haatbaat/domain/catalogue/wording.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeliveryPromise } from '../../components/DeliveryPromise.jsx';
import { Card, Pill, Row, Stack, Text, Touchable } from '../../components/index.js';
import { PhotoViewer } from '../../components/PhotoViewer.jsx';
import { ProductPicture } from '../../components/ProductPicture.jsx';
import { DiscountTag, ProductPrice } from '../../components/ProductPrice.jsx';
import { colors, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { useSharpPicture } from './useSharpPicture.js';

/** In light mode only the list's small picture shows, until a tap opens them all. */
function Pictures({ card, images }) {
  const t = useT();
  const sharp = useSharpPicture(images[0] === card.image ? null : images[0]);
  const [open, setOpen] = useState(null);
  return (
    <View>
      <ProductPicture
        uri={card.image}
        {...sharp}
        large={card.largeImage}
        category={card.category}
        size={208}
        style={styles.picture}
      />
      <DiscountTag card={card} variant="caption" />
      {images.length > 0 && (
        <Touchable
          label={t('catalogue.showPictures')}
          onPress={() => setOpen(0)}
          style={[StyleSheet.absoluteFill, styles.opener]}
        >
          <Pill icon="images-outline" label={String(images.length)} style={styles.count} />
        </Touchable>
      )}
      <PhotoViewer index={open} photos={images.map((url) => ({ url }))} onClose={() => setOpen(null)} />
    </View>
  );
}

function StockPill({ soldOut, stock }) {
  const t = useT();
  if (soldOut) return <Pill dot tone="danger" label={t('catalogue.outOfStock')} />;
  if (stock > 0 && stock <= LOW_STOCK)
    return <Pill dot tone="warn" label={t('catalogue.fewInStock', { count: stock })} />;
  return <Pill dot tone="good" label={t('catalogue.inStock')} />;
}

export function ProductSummary({ product: { card, details, onSale, retired } }) {
  const t = useT();
  const saving = card.mrpPaise - card.pricePaise;
  const facts = [card.brand, formatPack(t, card.packSize), describeUnitPrice(t, card)];
  return (
    <Card gap="sm" style={styles.card}>
      <Pictures card={card} images={details.data?.images ?? []} />
      <Stack gap="xs" style={styles.words}>
        <Text role="heading" variant="price">
          {card.name}
        </Text>
        <Text variant="caption" color="secondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <ProductPrice card={card} variant="title" />
        {!retired && (
          <Row wrap>
            <StockPill soldOut={card.soldOut} stock={details.data?.stock} />
            {saving > 0 && !card.soldOut && (
              <Pill
                tone="info"
                icon="pricetag"
                label={t('catalogue.youSave', { amount: formatRupees(saving) })}
              />
            )}
          </Row>
        )}
      </Stack>
      {onSale && <DeliveryPromise />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  words: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  picture: { width: '100%' },
  opener: { justifyContent: 'flex-end', padding: space.sm },
  count: { alignSelf: 'flex-end', backgroundColor: colors.card },
});
