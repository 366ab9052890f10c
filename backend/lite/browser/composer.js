// The text stays in its box, and in storage, until the server has it. The same text is always tried
// under the same id, so a send whose reply was lost is not doubled.
import { toHex } from '@haatbaat/domain/chat/bytes.js';
import { sendText } from './sending.js';
import { byId, onPress, showText } from './view.js';

const ID_BYTES = 10;

export function startComposer(chat) {
  const { storage, texts, device } = chat;
  const name = `draft/${chat.conversationId}`;
  const box = byId('text');
  const draft = storage.read(name) || { text: '', tried: null };

  const save = () => storage.write(name, { text: box.value, tried: draft.tried });

  function showButton(label, isBusy) {
    showText('state', label);
    byId('send').disabled = isBusy;
  }

  function settle() {
    if (draft.tried && box.value.trim() === draft.tried.text) box.value = '';
    draft.tried = null;
    save();
    showText('unsent', '');
  }

  async function send() {
    const text = box.value.trim();
    if (!text) return box.focus();
    if (!draft.tried || draft.tried.text !== text)
      draft.tried = { id: toHex(device.randomBytes(ID_BYTES)), text };
    showButton(texts.sending, true);
    try {
      save();
      await sendText(chat, draft.tried);
      settle();
      chat.thread.showNewest();
    } catch (error) {
      if (draft.tried) showText('unsent', `${texts.notSent}. ${error.message}`);
    }
    return showButton(texts.send, false);
  }

  box.value = box.value || draft.text;
  box.addEventListener('input', save);
  onPress('send', send);
  showButton(texts.send, false);
  return { noticeStored: (ids) => draft.tried && ids.includes(draft.tried.id) && settle() };
}
