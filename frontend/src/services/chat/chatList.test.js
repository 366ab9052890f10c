import { expect, test } from 'vitest';
import { buildChatList } from './chatList.js';
import { blankConversation } from './conversations.js';

test('a call lists its conversation, and shows until a later message', () => {
  const conversation = (id, sentAt, startedAt) => ({
    [id]: {
      ...blankConversation(id),
      ...(sentAt && { last: { sentAt } }),
      ...(startedAt && { lastCall: { startedAt } }),
    },
  });
  const conversations = {
    ...conversation('me_wrote', 1, null),
    ...conversation('me_rang', null, 3),
    ...conversation('me_rangThenWrote', 5, 4),
    ...conversation('me_wroteThenRang', 2, 6),
    ...conversation('me_neither'),
  };
  const list = buildChatList({ uid: 'me', conversations, people: {}, queued: [] });
  expect(list.map(({ id, at, call }) => [id, at, Boolean(call)])).toEqual([
    ['me_wroteThenRang', 6, true],
    ['me_rangThenWrote', 5, false],
    ['me_rang', 3, true],
    ['me_wrote', 1, false],
  ]);
});
