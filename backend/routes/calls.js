import { documentId, text } from '@haatbaat/domain/fields.js';
import { HOUR } from '@haatbaat/domain/time.js';
import { boolean, number, object } from 'yup';
import { readCallHistory } from '../services/calls/history.js';
import { iceServersFor } from '../services/calls/iceServers.js';
import { answerCall, declineCall, endCall, renewCall } from '../services/calls/progress.js';
import { startCall } from '../services/calls/start.js';
import { isOpen } from '@haatbaat/domain/calls/rules.js';
import { route } from './route.js';

const oneCall = object({ callId: documentId() });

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
  renew: route('member', oneCall, renewCall),
  decline: route('evenSuspended', oneCall, declineCall),
  end: route('evenSuspended', oneCall.shape({ talkedSec: number().integer().min(0) }), endCall),
  history: route('signedIn', object({ peerId: documentId() }), readCallHistory),
};
