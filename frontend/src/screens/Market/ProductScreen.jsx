import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { speakProduct } from '@haatbaat/domain/catalogue/wording.js';
import { StyleSheet } from 'react-native';
import { Button, Header, Row, SavedView, Screen, UpdatedLabel } from '../../components/index.js';
import { ListenButton } from '../../components/ListenButton.jsx';
import { useT } from '../../i18n/language.js';
import { CartAction } from '../Orders/CartAction.jsx';
import { CartControl } from './CartControl.jsx';
import { DoseCalculator } from './DoseCalculator.jsx';
import { PackSizes } from './PackSizes.jsx';
import { ProductFacts } from './ProductFacts.jsx';
import { ProductSummary } from './ProductSummary.jsx';
import { SafetyCard } from './SafetyCard.jsx';
import { useProduct } from './useProduct.js';

function MainAction({ product: { card, onSale, retired } }) {
  const t = useT();
  if (onSale) return <CartControl card={card} />;
  return (
    <Button disabled icon="ban-outline" label={t(retired ? 'catalogue.retired' : 'catalogue.outOfStock')} />
  );
}

export function ProductScreen({ navigation, route }) {
  const t = useT();
  const product = useProduct(route.params.productId);
  const { card, details, onSale, sizes } = product;

  function shareInChat() {
    const title = `${card.name}, ${formatPack(t, card.packSize)}`;
    navigation.navigate('ShareInChat', {
      card: { kind: 'product', id: card.id, title, pricePaise: card.pricePaise },
    });
  }

  return (
    <>
      <Header title={t('common.tabs.market')} onBack={navigation.goBack} actions={<CartAction />} />
      <Screen onRefresh={details.refresh} footer={card && <MainAction product={product} />}>
        <UpdatedLabel onlyIfStale saved={details} />
        {card && (
          <>
            <ProductSummary product={product} />
            <Row wrap>
              <ListenButton text={speakProduct(t, card, details.data)} style={styles.half} />
              <Button
                compact
                kind="secondary"
                icon="share-social"
                label={t('catalogue.shareInChat')}
                onPress={shareInChat}
                style={styles.half}
              />
            </Row>
            <PackSizes
              sizes={sizes}
              value={card.id}
              onChange={(productId) => navigation.setParams({ productId })}
            />
          </>
        )}
        <SavedView saved={details}>
          {(data) => (
            <>
              {data.dosePerAcre ? <DoseCalculator card={card} details={data} onSale={onSale} /> : null}
              <SafetyCard details={data} />
              <ProductFacts details={data} />
            </>
          )}
        </SavedView>
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
});
