import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { describeCard, describeReason } from '@haatbaat/domain/catalogue/wording.js';
import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, CropPicture, Heading, Icon, PictureRow, Row, Stack, Text } from '../../components/index.js';
import { ProductPicture } from '../../components/ProductPicture.jsx';
import { DiscountTag, ProductPrice } from '../../components/ProductPrice.jsx';
import { colors, radius, space } from '../../constants/theme.js';
import { useMember } from '../../hooks/useMember.js';
import { useTextScale } from '../../hooks/useTextScale';
import { useT } from '../../i18n/language.js';

const REASON_ICONS = { bought: 'repeat', district: 'people', season: 'sunny', discount: 'pricetag' };
const PICTURE = 96;
const WIDTH = 280;

function Pick({ pick }) {
  const t = useT();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const { card, crop, reason } = pick;
  const why = describeReason(t, pick, useMember().profile.districtId);
  return (
    <Card
      gap="sm"
      label={`${why}: ${describeCard(t, card)}`}
      onPress={() => navigation.navigate('Product', { productId: card.id })}
      style={[styles.pick, { width: Math.min(WIDTH * textScale, width - 3 * space.lg) }]}
    >
      <PictureRow
        align="flex-start"
        style={styles.product}
        picture={
          <View>
            <ProductPicture
              tagged
              uri={card.image}
              large={card.largeImage}
              category={card.category}
              size={PICTURE}
            />
            <DiscountTag card={card} />
          </View>
        }
      >
        <Text bold variant="caption">
          {card.name}
        </Text>
        <Text variant="caption" color="secondary">
          {formatPack(t, card.packSize)}
        </Text>
        <ProductPrice card={card} />
      </PictureRow>
      <Row style={styles.why}>
        {crop ? (
          <CropPicture crop={crop} size={22} />
        ) : (
          <Icon name={REASON_ICONS[reason]} size={18} color="green" />
        )}
        <Text bold variant="caption" color="greenDeep">
          {why}
        </Text>
      </Row>
    </Card>
  );
}

export function Recommended({ picks }) {
  const t = useT();
  if (picks.length === 0) return null;
  return (
    <Stack gap="xs" role="group" aria-label={t('catalogue.recommended')}>
      <Heading icon="sparkles" text={t('catalogue.recommended')} />
      <FlatList
        horizontal
        data={picks}
        keyExtractor={({ productId }) => productId}
        renderItem={({ item }) => <Pick pick={item} />}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.picks}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  picks: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  pick: { flexGrow: 1, padding: space.sm },
  product: { flexGrow: 1 },
  why: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.wash,
  },
});
