import { once } from 'node:events';
import { createSmtpMailer } from '@haatbaat/backend/services/mail/smtpMailer.js';
import { triggers } from '@haatbaat/backend/triggers/index.js';
import { DAY } from '@haatbaat/domain/time.js';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { testBackend } from '../support/backend.js';
import { orderInCash } from '../support/console.js';
import { addMember } from '../support/members.js';
import { addProduct } from '../support/products.js';

const staffMail = ['desk@haatbaat.example', 'owner@haatbaat.example'];
const log = { error: vi.fn() };
const { context, call, clock } = testBackend({ settings: { staffMail }, log });
let inbox, refusing, member, order;

const server = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_, done) => done(refusing ? new Error('Closed for repairs') : null),
  onData: (stream, _, done) => simpleParser(stream).then((mail) => done(void inbox.push(mail)), done),
});

beforeAll(async () => {
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  context.mailer = createSmtpMailer({
    ...context.settings,
    smtpUrl: `smtp://127.0.0.1:${socket.address().port}`,
  });
  member = await addMember(context);
  order = await orderInCash(context, member, await addProduct(context), 2);
});
beforeEach(() => void ([inbox, refusing] = [[], false]));
afterAll(() => server.close());

async function complain(complaintId, text) {
  await call(member.uid, 'orders.complain', { orderId: order.id, complaintId, topic: 'damaged', text });
  const after = (await context.db.doc(`complaints/${complaintId}`).get()).data();
  return {
    ticket: after.ticket,
    fire: () => triggers.complaintMailed.run(context, { params: { complaintId }, after }),
  };
}

test('a complaint reaches the staff once, and its text stays text', async () => {
  const text = 'மூட்டை கிழிந்தது\nBcc: other@haatbaat.example\n<script>';
  const { ticket, fire } = await complain('torn', text);
  await Promise.all([fire(), fire()]);

  expect(inbox).toHaveLength(1);
  expect(inbox[0]).toMatchObject({ subject: `Complaint ${ticket}: Torn or leaking`, html: false });
  expect(inbox[0].to.value.map(({ address }) => address)).toEqual(staffMail);
  expect(inbox[0].text).toContain(text);
  expect(inbox[0].headers.has('bcc')).toBe(false);
});

test('a mail server that refuses is logged, and fails nothing', async () => {
  refusing = true;
  const { ticket, fire } = await complain('late', 'Not here yet');
  await fire();
  expect(inbox).toEqual([]);
  expect(log.error).toHaveBeenCalledWith(expect.stringContaining(ticket), expect.any(Error));
});

test("the daily summary has yesterday's sales and what waits, once", async () => {
  clock.advance(DAY);
  await triggers.dailySummary.run(context);
  await triggers.dailySummary.run(context);
  expect(inbox).toHaveLength(1);
  expect(inbox[0].subject).toContain('₹1,200 sold');
  expect(inbox[0].text).toContain('Orders to pack: 1');
});
