import { newOrder } from '@haatbaat/domain/orders/lifecycle.js';
import { loadTranslator } from '@haatbaat/domain/translator.js';
import { expect, test } from 'vitest';
import { ordersCsv } from './ordersCsv.js';

test('the export is UTF-8 for Excel, keeps paise, and lets no name run as a formula', async () => {
  const t = await loadTranslator('ta');
  const order = newOrder(
    {
      number: '12345678',
      payMethod: 'cod',
      lines: [
        {
          qty: 2,
          name: { en: 'Urea', ta: 'யூரியா' },
          packSize: '45 kg',
          pricePaise: 266_25,
          mrpPaise: 300_00,
        },
      ],
      address: {
        name: '=1+1',
        mobile: '9876543210',
        landmark: 'a "b"\nc',
        village: 'கொடுமுடி',
        stateId: '33',
        districtId: '573',
        pin: '638151',
      },
    },
    Date.parse('2026-01-31T20:00:00Z'),
  );
  const csv = ordersCsv(t, [order]);
  expect(csv[0]).toBe('\ufeff');
  expect(csv).toContain('1234 5678,2026-02-01,');
  expect(csv).toContain(`"'=1+1",9876543210,"a ""b""\nc, கொடுமுடி"`);
  expect(csv).toContain('2 × யூரியா');
  expect(csv).toContain(',49,581.5,');
});
