import { isValidElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { Checkbox } from './Controls.jsx';

/** The usual content of a cell: a line, a fainter one below it, and a picture before them. */
export function Cell({ text, hint, picture, bold, color, end, lines = 1 }) {
  const words = (
    <Stack gap="none" style={[styles.words, end && styles.end]}>
      <Text variant="caption" bold={bold} color={color} numberOfLines={lines}>
        {text}
      </Text>
      {hint ? (
        <Text variant="small" color="secondary" numberOfLines={lines}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
  if (!picture) return words;
  return (
    <Row style={styles.words}>
      {picture}
      {words}
    </Row>
  );
}

const sizeOf = ({ width, flex = 1, end }) => [width ? { width } : { flex }, end ? styles.end : styles.start];

function walkRows(event) {
  const neighbour = { ArrowDown: 'nextElementSibling', ArrowUp: 'previousElementSibling' }[event.key];
  if (!neighbour || event.target.tagName === 'SELECT') return;
  event.preventDefault();
  event.currentTarget[neighbour]?.focus();
}

function TableRow({ row, columns, selection, nameOf, isOpen, onOpen }) {
  const marked = isOpen || selection?.has(row);
  const cells = (
    <>
      {selection && (
        <View role="cell">
          <Checkbox
            hideLabel
            label={nameOf(row)}
            value={selection.has(row)}
            onChange={(on) => selection.set(row, on)}
          />
        </View>
      )}
      {columns.map((column) => {
        const content = column.draw(row);
        return (
          <View key={column.title} role="cell" style={sizeOf(column)}>
            {isValidElement(content) ? content : <Cell text={content} lines={2} />}
          </View>
        );
      })}
    </>
  );
  if (!onOpen) {
    return (
      <View role="row" style={[styles.row, marked && styles.marked]}>
        {cells}
      </View>
    );
  }
  return (
    <Pressable
      role="row"
      onPress={() => onOpen(row)}
      onKeyDown={walkRows}
      style={({ hovered }) => [styles.row, hovered && styles.hovered, marked && styles.marked]}
    >
      {cells}
    </Pressable>
  );
}

/**
 * `columns` are `{ title, draw(row), width or flex, end? }`, and each row has an `id`. The arrow keys
 * walk the rows and Enter opens one. With `selection`, `nameOf(row)` labels a row's tick box.
 */
export function Table({ label, columns: allColumns, rows, openId, ...rowProps }) {
  const t = useT();
  const { selection } = rowProps;
  const columns = allColumns.filter(Boolean);
  return (
    <View role="table" aria-label={label} style={styles.table}>
      <View role="row" style={[styles.row, styles.head]}>
        {selection && (
          <View role="columnheader">
            <Checkbox
              hideLabel
              label={t('console.selectAll')}
              value={rows.every(selection.has)}
              onChange={selection.setAll}
            />
          </View>
        )}
        {columns.map((column) => (
          <View key={column.title} role="columnheader" style={sizeOf(column)}>
            <Text bold variant="small" color="secondary">
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView role="rowgroup" tabIndex={rowProps.onOpen ? undefined : 0}>
        {rows.map((row) => (
          <TableRow key={row.id} row={row} columns={columns} isOpen={row.id === openId} {...rowProps} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: 46,
    paddingHorizontal: space.lg,
    paddingVertical: 3,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    outlineOffset: -2,
  },
  head: { minHeight: 36, borderBottomColor: colors.rule, backgroundColor: colors.page },
  hovered: { backgroundColor: colors.page },
  marked: { backgroundColor: colors.wash },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  words: { flexShrink: 1, maxWidth: '100%' },
});
