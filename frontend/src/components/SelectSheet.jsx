import { matcherFor } from '@haatbaat/domain/text/fold.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../constants/theme.js';
import { NoMatch } from './EmptyState.jsx';
import { Icon } from './Icon.jsx';
import { Stack } from './Layout.jsx';
import { List } from './List.jsx';
import { Sheet } from './Sheet.jsx';
import { Text } from './Text.jsx';
import { SearchBox } from './TextField.jsx';
import { Touchable } from './Touchable.jsx';

function Options({ options, value, onPick }) {
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const shown = query
    ? options.filter(({ label, hint, words = [] }) => matches([label, hint, ...words].join(' ')))
    : options;
  return (
    <>
      <SearchBox value={query} onChange={setQuery} style={styles.search} />
      <List
        flush
        data={shown}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={10}
        maxToRenderPerBatch={4}
        ListEmptyComponent={<NoMatch />}
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            label={item.label}
            aria-checked={item.value === value}
            onPress={() => onPick(item.value)}
            style={styles.option}
          >
            {item.picture}
            <Stack grow gap="none">
              <Text bold={item.value === value}>{item.label}</Text>
              {item.hint && item.hint !== item.label ? (
                <Text variant="caption" color="secondary">
                  {item.hint}
                </Text>
              ) : null}
            </Stack>
            {item.value === value && <Icon name="checkmark-circle" color="green" />}
          </Touchable>
        )}
      />
    </>
  );
}

/** Pick one of a long list of `{ value, label, hint?, picture?, words? }`. Search also looks in `hint` and `words`. */
export function SelectSheet({ visible, title, onClose, options, value, onChange }) {
  function pick(picked) {
    onClose();
    onChange(picked);
  }
  return (
    <Sheet tall visible={visible} title={title} onClose={onClose}>
      <Options options={options} value={value} onPick={pick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});
