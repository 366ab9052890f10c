import { arrangeCards } from '@haatbaat/domain/catalogue/arrange.js';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { EmptyState, SavedView, screenContent, SearchBox, Sheet } from '../../components/index.js';
import { ProductRow } from '../../components/ProductRow.jsx';
import { useCatalogue, useProductSearch } from '../../hooks/useCatalogue.js';
import { useT } from '../../i18n/language.js';

/** For an expert to pick a product, with those for the question's crop first. */
export function ProductSheet({ cropTag, onPick, onClose }) {
  const t = useT();
  const catalogue = useCatalogue();
  const [query, setQuery] = useState('');
  const { scores } = useProductSearch(catalogue, query);

  function pick(card) {
    onClose();
    onPick(card);
  }
  return (
    <Sheet tall visible title={t('forums.attachProduct')} onClose={onClose}>
      <FlatList
        data={arrangeCards(catalogue.cards, { scores, ownCrops: [cropTag] })}
        renderItem={({ item }) => <ProductRow compact card={item} onPress={() => pick(item)} />}
        contentContainerStyle={screenContent}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<SearchBox value={query} onChange={setQuery} />}
        ListEmptyComponent={
          <SavedView saved={catalogue}>
            {() => (
              <EmptyState icon="search-outline" title={t('common.noMatch')} hint={t('common.noMatchHint')} />
            )}
          </SavedView>
        }
      />
    </Sheet>
  );
}
