import { useEffect } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useKeptUri } from '../../hooks/useKeptUri.js';
import { useLatest } from '../../hooks/useLatest.js';
import { useOnline } from '../../hooks/useNetwork.js';
import { cancelDownload, fetchAttachment, fileKeyOf } from '../../services/chat/attachments.js';
import { discardUnsent } from '../../services/chat/outbox.js';
import { useDevice } from '../../stores/device.js';
import { useChat, useChatState } from './useChat.js';

const MAX_UNASKED_BYTES = 5 * 1024 * 1024;

/** A message's file. A small one downloads by itself, except on a slow link or with data saver. */
export function useAttachment(message) {
  const chat = useChat();
  const key = fileKeyOf(message);
  const file = useChatState(({ files }) => files[key]) ?? message.file;
  const transfer = useChatState(({ transfers }) => transfers[key]);
  const dataSaver = useDevice((device) => device.dataSaver);
  const online = useOnline();
  const { run, error } = useAction(() => fetchAttachment(chat, message));
  const latestRun = useLatest(run);

  const isSmall = message.content.attachment.sizeBytes <= MAX_UNASKED_BYTES;
  const mayFetch = !file && !error && isSmall && online && !dataSaver;
  useEffect(() => {
    if (mayFetch) chat.session.speed.check().then((slow) => slow || latestRun.current());
  }, [chat, mayFetch, latestRun]);

  return {
    file,
    uri: useKeptUri(file),
    fraction: transfer?.fraction,
    error: file || error?.code === 'chat/cancelled' ? null : error,
    download: run,
    cancel: () => (message.unsent ? discardUnsent(chat, message.id) : cancelDownload(chat, message)),
  };
}
