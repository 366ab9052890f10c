// For the benchmark: the reads, writes and calls of every Function so far. They share one process here.
import { subscribe } from 'node:diagnostics_channel';
import { onRequest } from 'firebase-functions/https';
import { meterAdminSdk } from './adminBill.js';

const NOT_A_CALL = /^\/(__\/health|totals)/;

const bill = meterAdminSdk();
let calls = 0;

subscribe('http.server.request.start', ({ request }) => {
  if (!NOT_A_CALL.test(request.url)) calls += 1;
});

export const meter = onRequest({ region: 'asia-south1' }, (_, response) => response.json({ ...bill, calls }));
