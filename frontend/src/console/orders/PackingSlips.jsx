import { formatPack } from '@haatbaat/domain/catalogue/quantity.js';
import { formatDate } from '@haatbaat/domain/dates.js';
import { inLanguage } from '@haatbaat/domain/languages.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { addressLines } from '@haatbaat/domain/orders/address.js';
import { formatOrderNumber, isCash } from '@haatbaat/domain/orders/status.js';
import { indianDay } from '@haatbaat/domain/time.js';
import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import { useT } from '../../i18n/language.js';
import { toastError } from '../../stores/feedback.js';
import { useLookup } from '../hooks/useServer.js';

// Paper needs pages, which the app's own styles cannot ask for.
const PRINT_STYLES = `
  .slips { display: none; font: 11pt/1.5 sans-serif; }
  @media print {
    html, body { height: auto !important; overflow: visible !important; }
    body > :not(.slips) { display: none !important; }
    .slips { display: block; }
    .slips article + article { break-before: page; }
    .slips header { display: flex; justify-content: space-between; align-items: baseline; border-bottom: 2px solid; }
    .slips h1 { margin: 0; font-size: 22pt; }
    .slips address { margin: 6mm 0; font-size: 16pt; font-style: normal; white-space: pre-line; }
    .slips table { width: 100%; margin: 6mm 0; border-collapse: collapse; }
    .slips th, .slips td { padding: 2mm; border-bottom: 1px solid; text-align: left; }
    .slips tr > :nth-child(n + 3) { text-align: right; }
    .slips strong { display: block; padding: 3mm; border: 2px solid; font-size: 16pt; text-align: center; }
    .slips footer { font-size: 9pt; white-space: pre-line; }
  }
`;

function Slip({ order, seller }) {
  const t = useT();
  const headings = [
    'console.products.product',
    'console.products.sku',
    'console.orders.quantity',
    'orders.totals.total',
  ];
  const rows = [
    ...order.lines.map(({ name, packSize, productId, qty, pricePaise }) => [
      `${inLanguage(name, t.language)}, ${formatPack(t, packSize)}`,
      productId,
      qty,
      formatRupees(qty * pricePaise),
    ]),
    [t('orders.totals.delivery'), '', '', formatRupees(order.deliveryPaise)],
  ];
  const sellerLines = seller && [
    `${seller.name}, ${seller.address}`,
    ...['licence', 'gstin'].map((field) => `${t(`console.fields.${field}`)}: ${seller[field]}`),
  ];
  return (
    <article>
      <header>
        <h1>{`${t('orders.order')} ${formatOrderNumber(order.number)}`}</h1>
        {formatDate(t, indianDay(order.createdAt))}
      </header>
      <address>{addressLines(t, order.address).join('\n')}</address>
      <strong>
        {t(isCash(order) ? 'console.orders.collect' : 'console.orders.prepaid', {
          amount: formatRupees(order.totalPaise),
        })}
      </strong>
      <table>
        <thead>
          <tr>
            {headings.map((key) => (
              <th key={key}>{t(key)}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((cells, row) => (
            <tr key={row}>
              {cells.map((cell, column) => (
                <td key={column}>{cell}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      <footer>{sellerLines?.join('\n')}</footer>
    </article>
  );
}

/** Opens the browser's print dialog on a sheet for each order. Nothing shows on screen. */
export function PackingSlips({ orders, onClose }) {
  const { data: shop, error } = useLookup('shop');
  const loaded = Boolean(shop);

  useEffect(() => {
    if (!loaded) return;
    window.addEventListener('afterprint', onClose);
    window.print();
    return () => window.removeEventListener('afterprint', onClose);
  }, [loaded, onClose]);

  useEffect(() => {
    if (!error || loaded) return;
    toastError(error);
    onClose();
  }, [error, loaded, onClose]);

  return createPortal(
    <div className="slips">
      <style>{PRINT_STYLES}</style>
      {orders.map((order) => (
        <Slip key={order.id} order={order} seller={shop?.seller} />
      ))}
    </div>,
    document.body,
  );
}
