// A message is sealed at each try, for the keys that are current then.
import { publicKeysOf } from '@haatbaat/domain/chat/device.js';
import { sealDirect } from '@haatbaat/domain/chat/direct.js';
import { sealGroup } from '@haatbaat/domain/chat/group.js';

const STALE = 'lite/stale-keys';

async function sealForPair({ device, texts }, draft, { pair }) {
  if (publicKeysOf(pair[1]).length === 0) throw Object.assign(new Error(texts.noKey), { code: STALE });
  return { message: await sealDirect(device, draft, pair[0], pair[1]) };
}

async function sealForGroup({ conversationId, device, keys, server }, draft, { epoch }) {
  const held = await keys.keyring.heldFor(conversationId, epoch);
  const { groupKey, record, grant } = held
    ? { groupKey: held }
    : await keys.keyring.forSending(conversationId, await server.call('sendState'));
  return { message: await sealGroup(device, draft, groupKey), newKey: record && { record, grant } };
}

export async function sendText(chat, { id, text }) {
  const draft = { conversationId: chat.conversationId, id, type: 'text', content: { text } };
  async function sendFor(page) {
    const sealed = await (page.pair ? sealForPair : sealForGroup)(chat, draft, page);
    await chat.server.call('send', { id, ...sealed });
  }
  try {
    await sendFor(await chat.thread.current());
  } catch (error) {
    if (error.code !== STALE) throw error;
    await sendFor(await chat.thread.refresh());
  }
}
