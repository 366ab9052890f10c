// Managing a group. It is the server's work, so all of this needs the internet.
import { MEMBERS_PER_REQUEST } from '@haatbaat/domain/chat/limits.js';
import { chunk } from '@haatbaat/domain/chunk.js';
import { dropFile, uploadFile } from '../session/uploads.js';
import { clearAttachments } from './attachments.js';
import { changeConversation, conversationOf, dropConversation } from './conversations.js';
import { clearHistory, markLeft } from './history.js';

export const groupMembers = (conversationId) => ({
  key: `chat/members/${conversationId}`,
  route: 'chat.members',
  input: { conversationId },
});

export const groupInvite = (conversationId) => ({
  key: `chat/invite/${conversationId}`,
  route: 'chat.invite',
  input: { conversationId },
});

export const invitedGroup = (code) => ({
  key: `chat/invited/${code}`,
  route: 'chat.readInvite',
  input: { code },
});

/** Shows what the listener is about to bring. */
const showHead = (chat, conversationId, fields) =>
  changeConversation(chat, conversationId, {
    head: { ...conversationOf(chat, conversationId).head, ...fields },
  });

/** `photo` is a newly picked kept file, null for none, or undefined to leave it as it is. */
async function saveGroup(chat, route, { photo, ...group }) {
  const { session } = chat;
  const { conversationId, name } = group;
  const current = conversationOf(chat, conversationId).head.photoUrl ?? null;
  const photoUrl = photo === undefined ? current : photo && (await uploadFile(session, photo, 'avatar'));
  await session.call(route, { ...group, photoUrl });
  await showHead(chat, conversationId, { name, photoUrl });
}

export async function addMembers({ session }, conversationId, uids) {
  for (const memberIds of chunk(uids, MEMBERS_PER_REQUEST)) {
    await session.call('chat.addMembers', { conversationId, memberIds });
  }
}

export async function createGroup(chat, { memberIds, ...group }) {
  await saveGroup(chat, 'chat.createGroup', { ...group, memberIds: memberIds.slice(0, MEMBERS_PER_REQUEST) });
  await addMembers(chat, group.conversationId, memberIds.slice(MEMBERS_PER_REQUEST));
  if (group.photo) await dropFile(chat.session, group.photo);
}

export async function editGroup(chat, group) {
  await saveGroup(chat, 'chat.editGroup', group);
  if (group.photo) await dropFile(chat.session, group.photo);
}

export async function removeMember({ session }, conversationId, memberId) {
  await session.call('chat.removeMember', { conversationId, memberId });
}

export async function setRole({ session }, conversationId, memberId, role) {
  await session.call('chat.setRole', { conversationId, memberId, role });
}

export async function setInviteActive({ session }, conversationId, active) {
  const invite = await session.call('chat.invite', { conversationId, active });
  await session.cache.write(groupInvite(conversationId).key, invite);
}

export async function joinGroup(chat, code, { conversationId, name, photoUrl }) {
  await chat.session.call('chat.join', { code });
  await showHead(chat, conversationId, { name, photoUrl });
}

export async function leaveGroup(chat, conversationId) {
  await chat.session.call('chat.leave', { conversationId });
  await markLeft(chat, conversationId);
}

/** Takes a group that the member is no longer in off the phone. */
export async function forgetGroup(chat, conversationId) {
  await dropConversation(chat, conversationId);
  await Promise.all([clearHistory(chat, conversationId), clearAttachments(chat, conversationId)]);
}
