// The queue's sender for messages. It is safe to repeat: the id is the phone's, and is never reused.
import { isDirect } from '@haatbaat/domain/chat/ids.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { SECOND } from '@haatbaat/domain/time.js';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore/lite';
import { USUAL_TIMEOUT } from '../network/server.js';
import { ownMember } from '../profile/member.js';
import { keepAttachment, uploadAttachment } from './attachments.js';
import { pathIn } from './describeQuery.js';
import { findRow, readRows, reviseHistory } from './history.js';
import { acceptRefusal, readOne, wasAllowed } from './remote.js';
import { seal } from './sealing.js';

// A dead socket says nothing, so the first tries give up early. GPRS carries two bytes a millisecond up.
const patienceFor = (attempt, bytes) => Math.min((attempt + 1) * 6 * SECOND, USUAL_TIMEOUT) + bytes / 2;

function write(session, path, { fields, alongside }, attempt) {
  const commit = (db) =>
    alongside
      .reduce((batch, [otherPath, other]) => batch.set(doc(db, otherPath), other), writeBatch(db))
      .set(doc(db, path), { ...fields, sentAt: serverTimestamp() })
      .commit();
  const timeoutMs = patienceFor(attempt, JSON.stringify([fields, alongside]).length);
  return wasAllowed(session.firestore(commit, { timeoutMs }));
}

async function reasonForRefusal(session, conversationId) {
  const { account } = await session.refresh(ownMember);
  if (account.suspended) return new AppError('access/suspended');
  return new AppError(isDirect(conversationId) ? 'chat/not-friends' : 'access/denied');
}

/**
 * "Already stored", "sealed for old keys" and "not allowed" all come back as one refusal. So look
 * for the message, and seal it again for as long as that changes anything. Gives the key id used.
 */
async function store(chat, draft, media, attempt, refused) {
  const path = pathIn(draft.conversationId, 'messages', draft.id);
  const { fields, alongside } = await seal(chat, draft, Boolean(refused));
  const sealedAs = `${fields.keyId} ${alongside.length}`;
  if (sealedAs === refused) throw await reasonForRefusal(chat.session, draft.conversationId);

  if (await write(chat.session, path, { fields: { ...fields, ...media }, alongside }, attempt))
    return fields.keyId;
  return (await readOne(chat.session, path))?.keyId ?? store(chat, draft, media, attempt, sealedAs);
}

/** The server's time for it comes with the next fetch. Until then it stands after everything else. */
function noteSent(chat, row) {
  const { conversationId, id } = row;
  return reviseHistory(chat, conversationId, async () => {
    const echo = await findRow(chat, conversationId, id);
    if (echo) return { put: echo.status === 'deleted' ? [] : [{ ...row, sentAt: echo.sentAt }] };
    const [newest] = await readRows(chat, conversationId, { limit: 1 });
    const sentAt = Math.max(chat.session.now(), (newest?.sentAt ?? 0) + 1);
    return { put: [{ ...row, sentAt, provisional: true }] };
  });
}

export async function deliverMessage(chat, payload, { id, attempt, signal, saveProgress }) {
  await chat.ready;
  const { conversationId, type, file } = payload;
  let { content } = payload;
  let media = {};

  if (file) {
    const upload = payload.upload ?? (await uploadAttachment(chat, { conversationId, id }, file, signal));
    await saveProgress({ ...payload, upload });
    content = { ...content, attachment: { ...content.attachment, ...upload.secrets } };
    media = { mediaUrl: upload.mediaUrl, sizeBytes: upload.secrets.sizeBytes };
  }
  if (signal.aborted) return;

  const draft = { conversationId, id, type, content };
  // An earlier try may have stored it, before the member was removed or this phone replaced.
  const keyId = await store(chat, draft, media, attempt).catch(async (error) => {
    const mayBeStored = ['chat/not-member', 'chat/replaced'].includes(error.code);
    if (!mayBeStored || !(await readOne(chat.session, pathIn(conversationId, 'messages', id)))) throw error;
  });
  if (signal.aborted) return;
  if (file) await keepAttachment(chat, draft, file);
  await noteSent(chat, { ...draft, ...media, senderId: chat.session.uid, status: 'open' });
  // A key that this phone has just made counts as held once it is seen stored.
  if (keyId && !isDirect(conversationId)) await chat.keyring.find(conversationId, keyId).catch(acceptRefusal);
}
