import { formatRupees } from '@haatbaat/domain/money.js';
import { formatOrderNumber } from '@haatbaat/domain/orders/status.js';
import { formatPhone } from '@haatbaat/domain/phone.js';
import { districtName } from '@haatbaat/domain/places/index.js';
import { useT } from '../../i18n/language.js';
import { useMoment } from '../hooks/useMoment.js';
import { Action, Cell, Page, PagedTable, Panel, SearchInput, Tabs } from '../kit/index.js';
import { wordedOptions } from '../kit/options.js';
import { OrderPane } from './OrderPane.jsx';
import { StatusPill } from '../../screens/Orders/Progress.jsx';
import { linesText } from './ordersCsv.js';
import { BulkBar, FilterBar } from './Toolbars.jsx';
import { useOrderActions } from './useOrderActions.js';
import { ORDER_TABS, useOrders } from './useOrders.js';

function useColumns(narrow) {
  const [t, moment] = [useT(), useMoment()];
  return [
    {
      title: t('orders.order'),
      width: 156,
      draw: ({ number, createdAt }) => (
        <Cell bold text={formatOrderNumber(number)} hint={moment(createdAt)} />
      ),
    },
    {
      title: t('console.member'),
      draw: ({ address: { name, mobile } }) => (
        <Cell text={name || t('common.formerMember')} hint={mobile && formatPhone(mobile)} />
      ),
    },
    !narrow && {
      title: t('common.district'),
      flex: 0.8,
      draw: ({ address }) => <Cell text={districtName(t, address.districtId)} hint={address.village} />,
    },
    !narrow && {
      title: t('console.pages.products'),
      flex: 1.8,
      draw: (order) => <Cell color="body" text={linesText(t, order)} />,
    },
    {
      title: t('orders.totals.total'),
      width: 100,
      end: true,
      draw: ({ totalPaise, payMethod }) => (
        <Cell end bold text={formatRupees(totalPaise)} hint={t(`console.orders.pay.${payMethod}`)} />
      ),
    },
    { title: t('console.status'), width: 180, draw: (order) => <StatusPill order={order} /> },
  ];
}

export function OrdersPage() {
  const t = useT();
  const { params, set, tab, pages, selection, exporting } = useOrders();
  const [dialog, actions] = useOrderActions();
  const columns = useColumns(Boolean(params.open));
  const head = (
    <>
      <SearchInput
        label={t('console.orders.search')}
        value={params.search}
        onSearch={(search) => set({ search })}
      />
      <Action
        icon="download-outline"
        label={t('console.exportCsv')}
        busy={exporting.busy}
        onPress={exporting.run}
      />
    </>
  );
  const pane = params.open && (
    <OrderPane orderId={params.open} actions={actions} onClose={() => set({ open: null })} />
  );
  return (
    <Page name="orders" actions={head} pane={pane}>
      <Panel grow>
        <Tabs
          options={wordedOptions(t, 'console.orders.lists', ORDER_TABS)}
          value={tab}
          onChange={(list) => set({ list, search: null, open: null })}
        />
        {selection.rows.length > 0 ? (
          <BulkBar orders={selection.rows} actions={actions} />
        ) : (
          <FilterBar params={params} set={set} tab={tab} />
        )}
        <PagedTable
          label={t('console.pages.orders')}
          pages={pages}
          columns={columns}
          selection={selection}
          nameOf={({ number }) => formatOrderNumber(number)}
          openId={params.open}
          onOpen={({ id }) => set({ open: id })}
          empty={{ icon: 'cube-outline', title: t('console.nothingHere'), hint: t('console.otherFilter') }}
        />
      </Panel>
      {dialog}
    </Page>
  );
}
