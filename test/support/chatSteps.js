// Steps for tests of the chat engine on the running stack. Phones are closed after each test.
import { createGroup } from '@haatbaat/frontend/src/services/chat/groups.js';
import { sendText } from '@haatbaat/frontend/src/services/chat/outbox.js';
import { createThread } from '@haatbaat/frontend/src/services/chat/thread.js';
import { afterAll, afterEach, beforeEach, expect, vi } from 'vitest';
import { emulatorContext } from '../../dev/emulatorContext.js';
import { openChatPhone } from './chat.js';
import { makeFriends } from './friends.js';
import { addMember } from './members.js';

export const context = emulatorContext();
const { db } = context;
const phones = [];

export const track = async (opening) => phones[phones.push(await opening) - 1];
export const eventually = (read) => expect.poll(read, { timeout: 90_000, interval: 50 });
export const unsent = (phone) => phone.session.queue.items().map((item) => item.error?.code ?? item.state);
export const setOnline = (phone, hasNetwork) => phone.session.connection.report({ hasNetwork });
export const isMessageWrite = (url, request) =>
  String(url).includes(':commit') && request.body.includes('/messages/');
export const collectionIn = (id, name) => db.collection(`conversations/${id}/${name}`);

export async function newFriends(count) {
  const [first, ...others] = await Promise.all(Array.from({ length: count }, () => addMember(context)));
  await makeFriends(context, first.uid, ...others.map(({ uid }) => uid));
  return [first, ...others].map(({ uid }) => uid);
}

export const newPhones = async (count) =>
  Promise.all((await newFriends(count)).map((uid) => track(openChatPhone(context, uid))));

export async function say(phone, id, ...texts) {
  for (const text of texts) await sendText(phone.chat, id, text);
  await eventually(() => unsent(phone)).toEqual([]);
}

export async function newGroup(admin, ...members) {
  const conversationId = admin.session.newId();
  await createGroup(admin.chat, {
    conversationId,
    name: 'Onion growers',
    memberIds: members.map(({ uid }) => uid),
  });
  return conversationId;
}

export function openThread(phone, id) {
  const thread = createThread(phone.chat, id);
  phone.session.onClose(thread.open());
  return thread;
}

// The SDK logs every request that fails.
beforeEach(() => void vi.spyOn(console, 'error').mockImplementation(() => {}));

afterEach(async () => {
  vi.restoreAllMocks();
  await Promise.all(phones.splice(0).map((phone) => phone.close()));
});

afterAll(() => db.terminate());
