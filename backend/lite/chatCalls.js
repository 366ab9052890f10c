// The chat script's requests: `POST call` with `{ name, input, have }`.
import { groupId, kid, memberId } from '@haatbaat/domain/chat/schemas.js';
import { AppError } from '@haatbaat/domain/errors.js';
import { documentId, parse, moment } from '@haatbaat/domain/fields.js';
import { checkUnpaused } from '@haatbaat/domain/floods.js';
import { array, object } from 'yup';
import { admit } from '../middleware/access.js';
import { readGrants, readGroupKey, readNextNeed, readPublicKey } from '../services/lite/chatKeys.js';
import { answerNeed, markRead, publishKey, storeMessage } from '../services/lite/chatWrites.js';
import { readThread } from '../services/lite/thread.js';
import { tagOf } from '../services/store/tagOf.js';
import { grant, messageId, newKey, publicKey, sealedText, threadCursor } from './chatSchemas.js';
import { checkFormToken } from './cookie.js';
import { describeFailure } from './failures.js';
import { presentThread } from './presentThread.js';
import { identifyVisitor, openVisit } from './visit.js';

const inChat = (fields) => object({ conversationId: documentId(), ...fields });
const inGroup = (fields) => object({ conversationId: groupId(), ...fields });

const service =
  (access, pausedBy = []) =>
  (schema, run, present = (result) => result) =>
  async (visit, rawInput) => {
    const caller = await admit(visit.context, visit.uid, access);
    checkUnpaused(caller, visit.context.now(), pausedBy);
    const input = parse(schema, rawInput);
    return present(await run(visit.context, caller.uid, input), visit, input);
  };
const [reading, writing] = [service('signedIn'), service('member')];
const route = (name) => (visit, input) => visit.call(name, input);

const noteRead = writing(inChat({ readAt: moment() }), markRead);
const showThread = reading(inChat({ kid: kid(), after: threadCursor() }), readThread, presentThread);

/** It also takes how far the member has read, which saves a request. One who may not write still reads. */
async function thread(visit, input) {
  const passRefusal = (error) => /^access\//.test(error.code) || Promise.reject(error);
  if (input.readAt) await noteRead(visit, input).catch(passRefusal);
  return showThread(visit, input);
}

const CALLS = new Map(
  Object.entries({
    thread,
    publicKey: reading(object({ uid: memberId(), kid: kid() }), readPublicKey),
    groupKey: reading(inGroup({ keyId: documentId() }), readGroupKey),
    grants: reading(inGroup({ keyId: documentId(), kid: kid() }), readGrants),
    nextNeed: reading(
      inGroup({ keyIds: array(documentId()).required().min(1).max(30), after: documentId().optional() }),
      readNextNeed,
    ),
    sendState: route('chat.sendState'),
    askForKey: route('chat.askForKey'),
    publishKey: service('member', ['keys'])(object({ publicKey: publicKey() }), publishKey),
    send: service('member', ['messages', 'keys'])(
      inChat({ id: messageId(), message: sealedText, newKey }),
      storeMessage,
    ),
    answerNeed: writing(inGroup({ needId: documentId(), grant }), answerNeed),
    markRead: noteRead,
  }),
);

export async function answerChatCall(site, request, response) {
  const visit = await openVisit(site, request, response);
  const { name, input, have, token } = request.body ?? {};
  try {
    // A page that is closing sends a beacon, which can have no header.
    checkFormToken(visit.cookie, request.get('X-Form-Token') ?? (typeof token === 'string' ? token : ''));
    if (!CALLS.has(name)) throw new AppError('input/invalid');
    await identifyVisitor(visit);
    const result = (await CALLS.get(name)(visit, input ?? {})) ?? null;
    const tag = tagOf(result);
    response.json({ tag, ...(tag !== have && { result }) });
  } catch (error) {
    const { status, code, message } = describeFailure(visit, error);
    response.status(status).json({ error: { code, message } });
  }
}
