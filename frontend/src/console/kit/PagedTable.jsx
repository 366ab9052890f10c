import { StyleSheet } from 'react-native';
import { EmptyState, ErrorNotice, Row, Text } from '../../components/index.js';
import { colors, space } from '../../constants/theme.js';
import { useT } from '../../i18n/language.js';
import { IconAction } from './Action.jsx';
import { Loaded } from './Loaded.jsx';
import { Table } from './Table.jsx';

function Pager({ number, onPrevious, onNext }) {
  const t = useT();
  if (!onPrevious && !onNext) return null;
  return (
    <Row style={styles.pager}>
      <IconAction
        icon="chevron-back"
        label={t('console.previous')}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Text variant="caption" color="secondary">
        {t('console.page', { number })}
      </Text>
      <IconAction icon="chevron-forward" label={t('console.next')} disabled={!onNext} onPress={onNext} />
    </Row>
  );
}

/** A Table of a usePages result, in all its states. `empty` is an EmptyState's props. */
export function PagedTable({ pages, empty, ...table }) {
  return (
    <>
      <Loaded query={pages.query}>
        {() => (
          <>
            <ErrorNotice error={pages.query.error} style={styles.stale} />
            {pages.rows.length > 0 ? <Table rows={pages.rows} {...table} /> : <EmptyState {...empty} />}
          </>
        )}
      </Loaded>
      <Pager {...pages} />
    </>
  );
}

const styles = StyleSheet.create({
  pager: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  stale: { borderRadius: 0 },
});
