import { useDraft } from '../../hooks/useDraft.js';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { useT } from '../../i18n/language.js';
import { quoteOf, sendFile, sendText } from '../../services/chat/outbox.js';
import { explainError } from '../../services/device/explainError.js';
import { pickDocument, pickVideo } from '../../services/device/pickers.js';
import { keepFile } from '../../services/session/uploads.js';
import { offer } from '../../components/offer.js';
import { useChat } from './useChat.js';
import { useEffect } from 'react';
import { useLatest } from '../../hooks/useLatest.js';

const PHOTOS_AT_ONCE = 10;

/** What is being typed, and the message it answers, survive a restart. */
export function useComposer(conversationId, onSent) {
  const t = useT();
  const chat = useChat();
  const draft = useDraft(`chat/${conversationId}`);
  const { text = '', replyTo } = draft.value ?? {};
  const latest = useLatest({ text, replyTo });
  const change = (changes) => draft.save((latest.current = { ...latest.current, ...changes }));

  // The box empties at once, so that a second tap sends nothing and the next word is not lost.
  async function send() {
    const typed = latest.current;
    if (typed.text.trim() === '') return;
    change({ text: '', replyTo: undefined });
    try {
      await sendText(chat, conversationId, typed.text, { replyTo: typed.replyTo });
      onSent();
    } catch (error) {
      change(typed);
      await explainError(error);
    }
  }

  async function sendKept(type, files) {
    for (const file of files) {
      await sendFile(chat, conversationId, type, file, { replyTo: latest.current.replyTo });
      change({ replyTo: undefined });
    }
    onSent();
  }
  const sendPicked = async (type, file) => file && sendKept(type, [await keepFile(chat.session, file)]);

  const photos = usePhotoPicker({
    name: `chat/${conversationId}`,
    max: PHOTOS_AT_ONCE,
    onPicked: (files) => sendKept('photo', files),
  });
  useEffect(() => {
    if (photos.error) explainError(photos.error);
  }, [photos.error]);

  const attach = () =>
    offer(t('chat.attach'), [
      { label: t('common.camera'), icon: 'camera', run: () => photos.pick('camera') },
      { label: t('chat.types.photo'), icon: 'image', run: () => photos.pick('gallery') },
      {
        label: t('chat.types.video'),
        icon: 'videocam',
        run: async () => sendPicked('video', await pickVideo()),
      },
      {
        label: t('chat.types.file'),
        icon: 'document-text',
        run: async () => sendPicked('file', await pickDocument()),
      },
    ]);

  return {
    loaded: draft.loaded,
    text,
    replyTo,
    setText: (typed) => change({ text: typed }),
    setReply: (message) => change({ replyTo: message && quoteOf(message) }),
    send,
    sendVoice: (file) => sendPicked('voice', file).catch(explainError),
    attach,
  };
}
