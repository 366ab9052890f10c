import { announceDeletion, announceMessage } from '../services/chat/heads.js';
import { closeNeed, listNeedsOfKey } from '../services/chat/needs.js';
import { welcomeDevice } from '../services/chat/people.js';
import { rotateDueKeys } from '../services/chat/rotation.js';

export default {
  messageWritten: {
    written: 'conversations/{conversationId}/messages/{messageId}',
    async run(context, { params, before, after }) {
      if (!before) await announceMessage(context, params.conversationId, after);
      else if (after) await announceDeletion(context, params.conversationId, before);
    },
  },
  groupKeyMade: {
    created: 'conversations/{conversationId}/groupKeys/{keyId}',
    run: (context, { params }) => listNeedsOfKey(context, params.conversationId, params.keyId),
  },
  keyGranted: {
    created: 'conversations/{conversationId}/grants/{grantId}',
    run: (context, { params, after }) => closeNeed(context, params.conversationId, after),
  },
  deviceKeyPublished: {
    written: 'profiles/{uid}/keys/{kid}',
    run: async (context, { params, after }) => after && welcomeDevice(context, params.uid, after.publicKey),
  },
  rotateGroupKeys: { schedule: 'every 60 minutes', run: rotateDueKeys },
};
