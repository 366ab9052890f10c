import { commodityName } from '@haatbaat/domain/crops/commodities.js';
import { formatDate } from '@haatbaat/domain/dates.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { withQuoteIds } from '@haatbaat/domain/prices/board.js';
import { unpackQuotes } from '@haatbaat/domain/prices/packing.js';
import { matcherFor } from '@haatbaat/domain/text/fold.js';
import { unpackForecast } from '@haatbaat/domain/weather/merge.js';
import { useState } from 'react';
import { CropPicture } from '../../components/index.js';
import { useT } from '../../i18n/language.js';
import { useDialog } from '../hooks/useDialog.jsx';
import { useLocalPages } from '../hooks/useLocalPages.js';
import { useLookup } from '../hooks/useServer.js';
import { Action, Cell, IconAction, Input, Page, PagedTable, Panel, Tabs } from '../kit/index.js';
import { placeName, wordedOptions } from '../kit/options.js';
import { PriceDate } from './DistrictTables.jsx';
import { ForecastDialog, PriceDialog } from './TypedDialogs.jsx';
import { WithdrawDialog } from './WithdrawDialog.jsx';

const NOT_REPORTED = '–';

const priceColumn = (t, name) => ({
  title: t(`console.prices.fields.${name}`),
  width: 120,
  end: true,
  draw: ({ [`${name}Paise`]: paise }) => (
    <Cell bold={name === 'modal'} text={paise ? formatRupees(paise) : NOT_REPORTED} />
  ),
});

const BOARDS = {
  prices: {
    Dialog: PriceDialog,
    rowsOf: ({ quotes }) => withQuoteIds(unpackQuotes(quotes)),
    wordsOf: (t, { commodity, variety, market }) =>
      [commodity, commodityName(t, commodity), variety, market].join(' '),
    columnsFor: (t, withdraw) => [
      {
        title: t('prices.commodity'),
        draw: ({ crop, commodity, variety, grade }) => (
          <Cell
            bold
            picture={<CropPicture crop={crop} size={30} />}
            text={commodityName(t, commodity)}
            hint={[variety, grade].filter(Boolean).join(' · ')}
          />
        ),
      },
      { title: t('prices.market'), draw: ({ market }) => market },
      { title: t('console.date'), width: 150, draw: ({ date }) => <PriceDate date={date} /> },
      ...['min', 'max', 'modal'].map((name) => priceColumn(t, name)),
      {
        title: t('console.action'),
        width: 80,
        end: true,
        draw: (row) => (
          <IconAction
            icon="trash-outline"
            label={t('console.actions.withdrawPrices')}
            onPress={() => withdraw(row)}
          />
        ),
      },
    ],
  },
  weather: {
    Dialog: ForecastDialog,
    rowsOf: ({ forecast }) => unpackForecast(forecast).map((day) => ({ ...day, id: day.date })),
    wordsOf: (t, { date, summary }) => `${formatDate(t, date)} ${summary}`,
    columnsFor: (t) => [
      { title: t('console.date'), width: 150, draw: ({ date }) => <Cell bold text={formatDate(t, date)} /> },
      { title: t('console.prices.fields.summary'), draw: ({ summary }) => summary },
      ...['minC', 'maxC', 'rainMm'].map((name) => ({
        title: t(`console.prices.fields.${name}`),
        width: 120,
        end: true,
        draw: (day) => day[name] ?? NOT_REPORTED,
      })),
    ],
  },
};

/** What a district's members see now. A row opens to be corrected. */
export function DistrictBoard({ districtId, onBack }) {
  const t = useT();
  const [kind, setKind] = useState('prices');
  const [search, setSearch] = useState('');
  const [dialog, open] = useDialog();
  const query = useLookup('district', { districtId });
  const board = BOARDS[kind];
  const matches = matcherFor(search);
  const pages = useLocalPages(board.rowsOf(query.data ?? {}).filter((row) => matches(board.wordsOf(t, row))));
  const edit = (row) => open(board.Dialog, { districtId, row });
  const withdraw = (row) => open(WithdrawDialog, { districtId, row });

  const actions = (
    <>
      <Input
        hideLabel
        type="search"
        label={t('common.search')}
        placeholder={t('common.search')}
        width={220}
        value={search}
        onChange={setSearch}
      />
      <Action kind="primary" icon="add" label={t(`console.prices.type.${kind}`)} onPress={edit} />
    </>
  );
  return (
    <Page name="prices" inside={{ title: placeName(t, districtId), onBack }} actions={actions}>
      <Panel grow>
        <Tabs
          options={wordedOptions(t, 'console.imports.kinds', Object.keys(BOARDS))}
          value={kind}
          onChange={setKind}
        />
        <PagedTable
          label={t(`console.imports.kinds.${kind}`)}
          pages={{ ...pages, query }}
          columns={board.columnsFor(t, withdraw)}
          onOpen={edit}
          empty={{
            icon: 'stats-chart-outline',
            title: t('console.nothingHere'),
            hint: t('console.addFirst'),
          }}
        />
      </Panel>
      {dialog}
    </Page>
  );
}
