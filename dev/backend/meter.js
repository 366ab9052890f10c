// For the benchmark: the reads, writes and calls of every Function so far. They share one process here.
import { subscribe } from 'node:diagnostics_channel';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { meterAdminSdk } from './adminBill.js';
import { unhurried } from './emulatorGaps.js';

const region = 'asia-south1';
const NOT_A_CALL = /^\/(__\/health|totals)/;

const bill = meterAdminSdk();
let calls = 0;
let mark = null;

subscribe('http.server.request.start', ({ request }) => {
  if (!NOT_A_CALL.test(request.url)) calls += 1;
});

export const meter = unhurried(
  onRequest({ region }, (_, response) => response.json({ ...bill, calls, mark })),
);

/** The emulator runs triggers in order, so once a mark shows, every write before it has had its own. */
export const meterMarked = onDocumentWritten({ region, document: 'meter/mark' }, ({ data }) => {
  calls -= 1;
  mark = data.after.get('mark');
});
