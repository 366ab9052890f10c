import { documentId, text } from '@haatbaat/domain/fields.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { boolean, number, object } from 'yup';
import { readCallHistory } from '../services/calls/history.js';
import { iceServersFor } from '../services/calls/iceServers.js';
import { answerCall, declineCall, endCall, renewCall } from '../services/calls/progress.js';
import { startCall } from '../services/calls/start.js';
import { isOpen } from '@haatbaat/domain/calls/rules.js';

const oneCall = object({ callId: documentId() });

const step =
  (service) =>
  (context, { uid }, input) =>
    service(context, uid, input);

/** The relay is lent only to somebody who is in a call. */
const joining =
  (service) =>
  async (context, { uid }, input) => {
    const call = await service(context, uid, input);
    return { call, iceServers: isOpen(call) ? iceServersFor(context, uid) : [] };
  };

export default {
  start: {
    access: 'member',
    input: oneCall.shape({
      peerId: documentId(),
      video: boolean().required(),
      publicKey: text({ min: 1, max: 200 }),
    }),
    limit: { max: 60, per: HOUR },
    run: joining(startCall),
  },
  answer: { access: 'member', input: oneCall, run: joining(answerCall) },
  renew: { access: 'member', input: oneCall, run: step(renewCall) },
  decline: { access: 'signedIn', input: oneCall, run: step(declineCall) },
  end: {
    access: 'signedIn',
    input: oneCall.shape({ talkedSec: number().integer().min(0) }),
    run: step(endCall),
  },
  history: { access: 'signedIn', input: object({ peerId: documentId() }), run: step(readCallHistory) },
};
