// Files in messages: sealed before upload, opened after download, and kept on the phone up to a cap.
import { openFile, sealedSize, sealFile } from '@haatbaat/domain/chat/attachment.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { checkFileSize } from '@haatbaat/domain/files.js';
import { loadable } from '@haatbaat/domain/memberFiles.js';
import { sumOf } from '@haatbaat/domain/sumOf.js';
import { dropFile, keepFile, uploadFile } from '../session/uploads.js';

const MAX_KEPT_BYTES = 256 * 1024 * 1024;
const OPAQUE = 'application/octet-stream';
// A browser would run a page or an SVG from another member as if it were our own.
const SAFE_TO_SHOW = /^(image\/(jpeg|png|webp)|(audio|video)\/[\w.-]+)$/;
// A phone's players go by the file's name.
const EXTENSIONS = { 'image/jpeg': 'jpg', 'audio/mp4': 'm4a', 'video/quicktime': 'mov', 'video/3gpp': '3gp' };

const savedIn = ({ session }) => session.cache.list('chat/files', { keep: true });

export const fileKeyOf = ({ conversationId, id }) => `${conversationId}/${id}`;

function setIn(chat, part, key, value) {
  chat.store.setState(({ [part]: { [key]: _before, ...rest } }) => ({
    [part]: value ? { ...rest, [key]: value } : rest,
  }));
}

export async function loadAttachments(chat) {
  const rows = await savedIn(chat).page();
  chat.store.setState({ files: Object.fromEntries(rows.map(({ id, value }) => [id, value])) });
}

async function dropKept(chat, key) {
  const file = chat.store.getState().files[key];
  if (!file) return;
  setIn(chat, 'files', key, null);
  await dropFile(chat.session, file);
  await savedIn(chat).remove([key]);
}

export function cancelDownload(chat, message) {
  chat.downloads.get(fileKeyOf(message))?.cancel.abort();
}

export function dropAttachment(chat, message) {
  cancelDownload(chat, message);
  return dropKept(chat, fileKeyOf(message));
}

export const attachmentBytes = (chat) =>
  sumOf(Object.values(chat.store.getState().files), ({ sizeBytes }) => sizeBytes);

/** Of one conversation, or of all. Each can be downloaded again. */
export async function clearAttachments(chat, conversationId) {
  for (const key of Object.keys(chat.store.getState().files)) {
    if (!conversationId || key.startsWith(`${conversationId}/`)) await dropKept(chat, key);
  }
}

/** Makes a kept file the message's copy on this phone. The oldest copies make room for it. */
export async function keepAttachment(chat, message, file) {
  await savedIn(chat).put([{ id: fileKeyOf(message), position: chat.session.now(), value: file }]);
  setIn(chat, 'files', fileKeyOf(message), file);
  let bytes = 0;
  for (const { id, value } of await savedIn(chat).page()) {
    bytes += value.sizeBytes;
    if (bytes > MAX_KEPT_BYTES) await dropKept(chat, id);
  }
}

/** Runs `convert(reader, writer)` into a scratch file, which lasts while `finish(result, uri)` does. */
async function throughScratch({ platform: { scratchFiles } }, { uri, mimeType }, convert, finish) {
  const reader = await scratchFiles.read(uri);
  const writer = scratchFiles.create(mimeType);
  try {
    const result = await convert(reader, writer).finally(() =>
      [reader, writer].forEach((one) => one.close()),
    );
    return await finish(result, writer.uri());
  } finally {
    scratchFiles.remove(writer.uri());
  }
}

async function withProgress(chat, message, transfer) {
  const key = fileKeyOf(message);
  setIn(chat, 'transfers', key, { fraction: 0 });
  try {
    return await transfer((fraction) => setIn(chat, 'transfers', key, { fraction }));
  } finally {
    setIn(chat, 'transfers', key, null);
  }
}

/** Gives `{ mediaUrl, secrets }`. The store learns neither the file's name nor its type. */
export function uploadAttachment(chat, message, file, signal) {
  const { session, platform } = chat;
  return withProgress(chat, message, async (onProgress) =>
    throughScratch(
      chat,
      { uri: await session.files.uriOf(file.keptAs), mimeType: OPAQUE },
      (reader, writer) => sealFile(platform.cipher, reader, writer),
      async (secrets, uri) => {
        if (signal.aborted) throw new AppError('chat/cancelled');
        const sizes = { sizeBytes: sealedSize(secrets.sizeBytes), plainBytes: secrets.sizeBytes };
        const sealed = { uri, name: 'sealed.bin', mimeType: OPAQUE, ...sizes };
        return { secrets, mediaUrl: await uploadFile(session, sealed, 'chat', { onProgress, signal }) };
      },
    ),
  );
}

function describeFile({ type, content: { attachment } }) {
  const { mimeType, sizeBytes } = attachment;
  return {
    mimeType,
    sizeBytes,
    name: attachment.name || `${type}.${EXTENSIONS[mimeType] ?? mimeType.split('/')[1]}`,
  };
}

async function download(chat, message, signal, onProgress) {
  const { scratchFiles, cipher } = chat.platform;
  const { attachment } = message.content;
  checkFileSize(attachment.sizeBytes);
  if (!loadable(chat.session.settings, message.mediaUrl)) throw new AppError('chat/file-damaged');
  const sizeBytes = sealedSize(attachment.sizeBytes);
  const uri = await scratchFiles.download(message.mediaUrl, { sizeBytes, signal, onProgress });
  try {
    const file = await throughScratch(
      chat,
      { uri, mimeType: SAFE_TO_SHOW.test(attachment.mimeType) ? attachment.mimeType : OPAQUE },
      (reader, writer) => openFile(cipher, attachment, reader, writer),
      (intact, opened) => {
        if (!intact || signal.aborted) throw new AppError('chat/file-damaged');
        return keepFile(chat.session, { ...describeFile(message), uri: opened });
      },
    );
    await keepAttachment(chat, message, file);
    return file;
  } finally {
    scratchFiles.remove(uri);
  }
}

/** The message's file as a kept file, downloaded if it is not on the phone. */
export async function fetchAttachment(chat, message) {
  const key = fileKeyOf(message);
  const kept = message.file ?? chat.store.getState().files[key];
  if (kept) return kept;
  if (!chat.downloads.has(key)) {
    const cancel = new AbortController();
    const done = withProgress(chat, message, (onProgress) =>
      download(chat, message, cancel.signal, onProgress),
    )
      .catch((error) => Promise.reject(cancel.signal.aborted ? new AppError('chat/cancelled') : error))
      .finally(() => chat.downloads.delete(key));
    chat.downloads.set(key, { cancel, done });
  }
  return chat.downloads.get(key).done;
}
