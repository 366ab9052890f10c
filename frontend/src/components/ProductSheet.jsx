import { arrangeCards } from '@haatbaat/domain/catalogue/arrange.js';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme.js';
import { useCatalogue, useProductSearch } from '../hooks/useCatalogue.js';
import { NoMatch } from './EmptyState.jsx';
import { List } from './List.jsx';
import { ProductRow } from './ProductRow.jsx';
import { SavedView } from './SavedView.jsx';
import { Sheet } from './Sheet.jsx';
import { SearchBox } from './TextField.jsx';

/** Picks one product that is in stock, with those for `crop` first. */
export function ProductSheet({ title, crop, onPick, onClose }) {
  const catalogue = useCatalogue();
  const [query, setQuery] = useState('');
  const { scores } = useProductSearch(catalogue, query);
  const cards = useMemo(
    () =>
      arrangeCards(catalogue.cards, { scores, ownCrops: crop ? [crop] : [] }).filter(
        ({ soldOut }) => !soldOut,
      ),
    [catalogue.cards, scores, crop],
  );

  function pick(card) {
    onClose();
    onPick(card);
  }
  return (
    <Sheet tall visible title={title} onClose={onClose}>
      <SearchBox value={query} onChange={setQuery} style={styles.gutter} />
      <List
        data={cards}
        renderItem={({ item }) => <ProductRow compact card={item} onPress={() => pick(item)} />}
        ListEmptyComponent={<SavedView saved={catalogue}>{() => <NoMatch />}</SavedView>}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: space.lg } });
