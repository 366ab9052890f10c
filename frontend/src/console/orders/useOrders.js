import { PAGE_SIZE } from '@haatbaat/domain/console/lists.js';
import { MAX_BULK_ORDERS } from '@haatbaat/domain/orders/limits.js';
import { STATUSES } from '@haatbaat/domain/orders/status.js';
import { useT } from '../../i18n/language.js';
import { useParams } from '../hooks/useParams.js';
import { useSelection } from '../hooks/useSelection.js';
import { askAllPages, useAsk, useButtonAction, usePages } from '../hooks/useServer.js';
import { downloadCsv } from '../kit/download.js';
import { ordersCsv } from './ordersCsv.js';

export const ORDER_TABS = ['toPack', 'packed', 'shipped', 'cashDue', 'refundFailed', 'all'];
export const PAGE_SIZES = [PAGE_SIZE, MAX_BULK_ORDERS].map(String);

export function useOrders() {
  const t = useT();
  const ask = useAsk();
  const [params, set] = useParams({ list: ORDER_TABS, status: [undefined, ...STATUSES], size: PAGE_SIZES });
  const { list, status, payMethod, from, to, search, size } = params;
  const filters = { list: list === 'all' ? status : list, payMethod, from, to, search };
  const pages = usePages('orders', { ...filters, size });

  const exporting = useButtonAction(async () => {
    const orders = await askAllPages(ask, 'orders', { ...filters, size: MAX_BULK_ORDERS });
    downloadCsv('orders', ordersCsv(t, orders));
  });
  return { params, set, tab: search ? null : list, pages, selection: useSelection(pages.rows), exporting };
}
