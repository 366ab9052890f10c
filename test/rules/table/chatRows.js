// Chat and calls. The rules see only the shape of a key or a sealed text, so none here is real.
import { directId, directKeyId } from '@haatbaat/domain/chat/ids.js';
import { DELETE_WINDOW, MAX_CIPHER_TEXT_LENGTH } from '@haatbaat/domain/chat/limits.js';
import { MAX_FILE_BYTES } from '@haatbaat/domain/files.js';
import { DAY, MINUTE } from '@haatbaat/domain/time.js';
import { deleteField, serverTimestamp, where } from 'firebase/firestore/lite';
import {
  CALL_STARTED_AT,
  GROUP_KEY_ID,
  HELD_UP,
  INSIDERS,
  INSIDERS_READ,
  JOINED_AT,
  KID,
  OWNER_WRITES,
  OWNERS,
  PUBLIC_KEY,
  WORLD,
} from './world.js';

const FILE = { type: 'file', mediaUrl: 'https://files.example/1', sizeBytes: MAX_FILE_BYTES };

const direct = (uid) => `conversations/${directId(uid, 'member')}`;
const group = () => 'conversations/village';
const amongMembers = (uid) => [where('memberIds', 'array-contains', uid)];
const own = (uid) => [where('uid', '==', uid)];
const ago = (time) => new Date(Date.now() - time);

const message = (keyId) => (senderId) => ({
  senderId,
  senderKid: KID,
  type: 'text',
  keyId,
  cipherText: 'A'.repeat(56),
  sentAt: serverTimestamp(),
});
const directMessage = message(directKeyId({ publicKey: PUBLIC_KEY }, { publicKey: PUBLIC_KEY }));

const messageIn = (chatOf, fields) => ({
  path: (uid) => `${chatOf(uid)}/messages/${uid}`,
  fields,
  stored: (uid) => ({ ...fields(uid), sentAt: ago(DELETE_WINDOW - 5 * MINUTE) }),
  change: () => ({ cipherText: deleteField(), deletedAt: serverTimestamp() }),
  allow: { ...INSIDERS_READ, create: ['owner'], update: OWNERS },
});

const groupMessage = message(GROUP_KEY_ID);

/** A group's message that the owners did not send, listed from the time `from` in the field `by`. */
const earlierMessage = (stored, by, from, allow) => ({
  path: (uid) => `${group()}/messages/${uid}`,
  fields: () => ({ ...groupMessage('member'), sentAt: new Date(0), ...stored }),
  filters: () => [where(by, '>=', from)],
  allow,
});

const cursorIn = (chatOf) => ({
  path: (uid) => `${chatOf(uid)}/reads/${uid}`,
  fields: (uid) => ({ uid, deliveredAt: 2, readAt: 1 }),
  filters: own,
  allow: { ...INSIDERS_READ, listAll: INSIDERS, listEverywhere: OWNERS, ...OWNER_WRITES },
  refused: [{ readAt: Date.now() + DAY }],
  refusedWhen: { 'from outside the chat': { by: 'stranger', path: `${chatOf('owner')}/reads/stranger` } },
});

export const chatRows = {
  chatMembers: {
    path: (uid) => `chatMembers/village_${uid}`,
    fields: (uid) => ({ uid, role: 'admin' }),
    filters: own,
    allow: { get: OWNERS, list: OWNERS },
  },

  chatMutes: {
    path: (uid) => `chatMutes/${uid}`,
    fields: () => ({ conversationIds: ['village'] }),
    allow: { get: OWNERS, ...OWNER_WRITES },
    taken: [{ conversationIds: [] }],
    refused: [{ conversationIds: Array(1001).fill('a') }],
  },

  'conversations of two': {
    path: direct,
    fields: (uid) => ({ memberIds: [uid, 'member'] }),
    filters: amongMembers,
    allow: { get: INSIDERS, list: OWNERS },
  },

  'conversations of a group': {
    path: group,
    fields: () => ({ name: 'Growers' }),
    allow: { get: INSIDERS },
  },

  'messages between two': {
    ...messageIn(direct, directMessage),
    taken: [FILE, { cipherText: 'A'.repeat(MAX_CIPHER_TEXT_LENGTH) }],
    refused: [
      { ...FILE, sizeBytes: MAX_FILE_BYTES + 1 },
      { ...FILE, type: 'text' },
      { keyId: directKeyId({}, {}) },
    ],
    refusedWhen: {
      ...HELD_UP,
      'to somebody who is no friend': { by: 'stranger' },
      'with a long id': { path: `${direct('owner')}/messages/${'a'.repeat(41)}` },
      'after an hour': {
        operation: 'update',
        stored: { ...directMessage('owner'), sentAt: ago(DELETE_WINDOW + MINUTE) },
      },
      'a second time': { operation: 'update', stored: { ...directMessage('owner'), deletedAt: ago(0) } },
    },
  },

  'messages in a group': {
    ...messageIn(group, groupMessage),
    filters: () => [where('sentAt', '>=', JOINED_AT)],
    refused: [{ keyId: `1_owner_${'b'.repeat(32)}` }],
    refusedWhen: { 'from outside the group': { by: 'stranger' } },
  },

  'messages from before joining': earlierMessage({}, 'sentAt', new Date(0), { get: ['member'] }),
  'messages deleted since joining': earlierMessage(
    { deletedAt: JOINED_AT },
    'deletedAt',
    JOINED_AT,
    INSIDERS_READ,
  ),

  'reads of two': cursorIn(direct),
  'reads in a group': cursorIn(group),

  calls: {
    path: (uid) => `calls/${uid}`,
    fields: (uid) => WORLD[`calls/${uid}`],
    filters: amongMembers,
    allow: { get: INSIDERS, list: OWNERS },
  },

  signals: {
    path: (uid) => `calls/${uid}/signals/${uid}_999`,
    fields: (from) => ({ from, cipherText: 'sealed', deleteAt: new Date(CALL_STARTED_AT + DAY) }),
    allow: { ...INSIDERS_READ, create: ['owner'] },
    refused: [{ deleteAt: new Date(CALL_STARTED_AT + 2 * DAY) }],
    refusedWhen: {
      'from outside the call': { by: 'stranger', path: 'calls/owner/signals/stranger_0' },
      "under the other side's id": { path: 'calls/owner/signals/member_1' },
      'past the last number': { path: 'calls/owner/signals/owner_1000' },
      'after the call': { path: 'calls/ended/signals/owner_0' },
    },
  },
};
