import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { keepAttachment } from '../chat/attachments.js';
import { clearableBytes, clearStorage } from './settings.js';

vi.mock('../../i18n/language.js', () => ({}));
vi.mock('../family/household.js', () => ({}));
vi.mock('../chat/index.js', () => ({ chatOf: (session) => session.chat }));
vi.mock('../device/downloads', () => import('../device/downloads.web.js'));

test("storage counts and clears chat's downloaded files", async () => {
  const list = { put() {}, remove() {}, page: () => [] };
  const session = {
    now: Date.now,
    files: { drop: vi.fn() },
    cache: { clearableBytes: () => 100, trim() {}, list: () => list },
  };
  session.chat = { session, store: createStore(() => ({ files: {} })) };
  await keepAttachment(
    session.chat,
    { conversationId: 'a_b', id: 'one' },
    { keptAs: 'one.mp4', sizeBytes: 5000 },
  );
  expect(await clearableBytes(session)).toBe(5100);

  await clearStorage(session);
  expect(await clearableBytes(session)).toBe(100);
  expect(session.files.drop.mock.calls).toEqual([['one.mp4']]);
});
