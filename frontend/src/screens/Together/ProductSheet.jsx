import { arrangeCards } from '@haatbaat/domain/catalogue/arrange.js';
import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  EmptyState,
  Icon,
  LinkRow,
  SavedView,
  screenContent,
  SearchBox,
  Sheet,
} from '../../components/index.js';
import { ProductPicture } from '../../components/ProductPicture.jsx';
import { space } from '../../constants/theme.js';
import { useCatalogue, useProductSearch } from '../../hooks/useCatalogue.js';
import { useT } from '../../i18n/language.js';

function Products({ onPick }) {
  const t = useT();
  const catalogue = useCatalogue();
  const [query, setQuery] = useState('');
  const { scores } = useProductSearch(catalogue, query);
  const cards = useMemo(
    () => arrangeCards(catalogue.cards, { scores }).filter(({ soldOut }) => !soldOut),
    [catalogue.cards, scores],
  );
  const nothing = (
    <EmptyState icon="search-outline" title={t('common.noMatch')} hint={t('common.noMatchHint')} />
  );
  return (
    <>
      <SearchBox value={query} onChange={setQuery} style={styles.gutter} />
      <FlatList
        data={cards}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContent}
        ListEmptyComponent={<SavedView saved={catalogue}>{() => nothing}</SavedView>}
        renderItem={({ item: card }) => (
          <LinkRow
            picture={<ProductPicture uri={card.image} category={card.category} size={52} />}
            title={card.name}
            hint={`${formatPack(t, card.packSize)} · ${formatRupees(card.pricePaise)}`}
            after={<Icon name="add-circle" size={28} color="green" />}
            onPress={() => onPick(card)}
          />
        )}
      />
    </>
  );
}

/** Picks one product that is in stock. */
export function ProductSheet({ onPick, ...sheet }) {
  const t = useT();
  return (
    <Sheet tall title={t('together.addItem')} {...sheet}>
      <Products onPick={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: space.lg } });
