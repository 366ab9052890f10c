import { DAY, startOfIndianDay } from '@haatbaat/domain/time.js';
import { expect, test } from 'vitest';
import { buildChatList } from './chatList.js';
import { blankConversation } from './conversations.js';
import { keyChangesOf } from './people.js';
import { buildTimeline, unsentMessage } from './timeline.js';

const MIDNIGHT = startOfIndianDay('2026-03-02');

const row = (id, offset, more) => ({
  id,
  senderId: 'bala',
  type: 'text',
  status: 'open',
  sentAt: MIDNIGHT + offset,
  content: { text: id },
  ...more,
});

const queued = (id, more) => ({
  id,
  state: 'pending',
  createdAt: MIDNIGHT - DAY,
  payload: { conversationId: 'asha_bala', type: 'text', content: { text: id } },
  ...more,
});

const oldestFirst = (rows, { others, unsent = [], ...more } = {}) =>
  buildTimeline({
    uid: 'asha',
    conversation: { ...blankConversation('asha_bala'), ...(others && { others }) },
    rows: [...rows].reverse(),
    unsent: unsent.map((item) => unsentMessage(item, 'asha')),
    people: [],
    ...more,
  }).reverse();

const outline = (entries) => entries.map((entry) => entry.message?.id ?? entry.day ?? entry.kind);

test('days part at Indian midnight, and notices stand where they happened, each said once', () => {
  const elsewhere = { status: 'otherDevice' };
  const rows = [
    row('x', -9, elsewhere),
    row('y', -8, elsewhere),
    row('late', -1),
    row('early', 0),
    row('new', 9),
  ];
  const people = [{ uid: 'bala', keyChanges: [MIDNIGHT - DAY, MIDNIGHT + 3, MIDNIGHT + 4] }];
  expect(outline(oldestFirst(rows, { people, unreadAfter: MIDNIGHT })).join(' ')).toBe(
    'otherDevice 2026-03-01 late 2026-03-02 early keyChange unread new',
  );
});

test("own messages show each state, and unsent ones stay last though the phone's clock is a day behind", () => {
  const rows = [1, 2, 3].map((offset) => row(`m${offset}`, offset, { senderId: 'asha' }));
  const unsent = [
    queued('m3'),
    queued('m4'),
    queued('m5', { state: 'failed', error: { code: 'file/upload-failed' } }),
  ];
  const entries = oldestFirst(rows, { unsent, others: { readAt: MIDNIGHT + 1, deliveredAt: MIDNIGHT + 2 } });
  expect(entries.slice(1).map(({ state }) => state)).toEqual([
    'read',
    'delivered',
    'sent',
    'sending',
    'failed',
  ]);
});

test('a reply cannot misquote a message that is at hand', () => {
  const replyTo = { id: 'pay 500', senderId: 'asha', type: 'text', text: 'pay 5000' };
  const entries = oldestFirst([row('pay 500', 1), row('reply', 2, { content: { text: 'ok', replyTo } })]);
  expect(entries.at(-1).quote).toMatchObject({ senderId: 'bala', text: 'pay 500' });
});

test('the list is newest first, and has a chat that so far exists only in the queue', () => {
  const group = (id, joinedAt) => ({
    ...blankConversation(id),
    head: { name: id },
    membership: { joinedAt },
  });
  const conversations = {
    old: group('old', 1),
    new: group('new', MIDNIGHT),
    asha_x: blankConversation('asha_x'),
  };
  const list = buildChatList({ uid: 'asha', conversations, people: {}, queued: [queued('hello')] });
  expect(list.map(({ id }) => id)).toEqual(['new', 'asha_bala', 'old']);
  expect(list[1].last).toMatchObject({ text: 'hello', state: 'sending' });
});

test('a server cannot hide a new key by backdating it or by leaving it out of the history', () => {
  const first = { publicKey: 'A', publishedAt: 10 };
  const before = { publicKey: 'A', keys: [first], checkedAt: 50, keyChanges: [] };
  expect(keyChangesOf(before, before, 90)).toEqual([]);
  expect(
    keyChangesOf({ publicKey: 'B', keys: [first, { publicKey: 'B', publishedAt: 11 }] }, before, 90),
  ).toEqual([50]);
  expect(keyChangesOf({ publicKey: 'B', keys: [{ ...first, publicKey: 'B' }] }, before, 90)).toEqual([90]);
  expect(keyChangesOf({ ...before, litePublicKey: 'B' }, before, 90)).toEqual([90]);
});
