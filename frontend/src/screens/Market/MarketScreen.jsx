import { CATEGORIES } from '@haatbaat/domain/catalogue/product.js';
import { MAX_QUERY_LENGTH } from '@haatbaat/domain/catalogue/search.js';
import { StyleSheet } from 'react-native';
import {
  ChipRow,
  EmptyState,
  Icon,
  List,
  Loading,
  Row,
  SavedView,
  SearchBox,
  Stack,
  Text,
  Touchable,
  usePullToRefresh,
} from '../../components/index.js';
import { CATEGORY_LOOKS } from '../../constants/catalogue.js';
import { colors, radius, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { ListControls } from './ListControls.jsx';
import { ProductCard } from './ProductCard.jsx';
import { Recommended } from './Recommended.jsx';
import { useMarket } from './useMarket.js';

const renderCard = ({ item }) => <ProductCard card={item} />;

function NothingListed({ market: { catalogue, waiting, showAll } }) {
  const t = useT();
  if (catalogue.cards.length === 0) {
    return (
      <EmptyState icon="storefront-outline" title={t('catalogue.empty')} hint={t('catalogue.emptyHint')} />
    );
  }
  if (waiting) return <Loading />;
  const action = { label: t('catalogue.showAll'), icon: 'grid-outline', kind: 'secondary', onPress: showAll };
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatch')}
      hint={t('catalogue.noMatchHint')}
      action={action}
    />
  );
}

export function MarketScreen({ navigation }) {
  const t = useT();
  const market = useMarket();
  const { catalogue, choices, change } = market;
  const categories = [
    { value: null, label: t('common.all'), icon: 'grid' },
    ...CATEGORIES.map((id) => ({
      value: id,
      label: t(`catalogue.categories.${id}`),
      icon: CATEGORY_LOOKS[id].icon,
    })),
  ];

  const header = (
    <Stack>
      <Row align="stretch">
        <SearchBox
          label={t('catalogue.search')}
          placeholder={t('common.search')}
          maxLength={MAX_QUERY_LENGTH}
          value={choices.query}
          onChange={(query) => change({ query })}
          style={styles.search}
        />
        <Touchable
          label={t('orders.title')}
          onPress={() => navigation.navigate('Orders')}
          style={styles.orders}
        >
          <Icon name="receipt-outline" size={20} color="green" />
          <Text bold variant="small" color="green" maxFontSizeMultiplier={1.3}>
            {t('orders.title')}
          </Text>
        </Touchable>
      </Row>
      <ChipRow
        label={t('catalogue.category')}
        options={categories}
        value={choices.category}
        onChange={(category) => change({ category })}
      />
      <Recommended picks={market.picks} />
      {catalogue.cards.length > 0 && <ListControls market={market} />}
    </Stack>
  );

  return (
    <List
      data={market.cards}
      renderItem={renderCard}
      contentStyle={styles.content}
      initialNumToRender={4}
      refreshControl={usePullToRefresh(market.refresh)}
      ListHeaderComponent={header}
      ListEmptyComponent={<SavedView saved={catalogue}>{() => <NothingListed market={market} />}</SavedView>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.md },
  search: { flex: 1 },
  orders: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
