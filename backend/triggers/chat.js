import { parseGroupKeyId } from '@haatbaat/domain/chat/ids.js';
import { announceDeletion, announceMessage } from '../services/chat/heads.js';
import { closeNeed, listNeedsOfKey } from '../services/chat/needs.js';
import { welcomeDevice } from '../services/chat/people.js';
import { rotateDueKeys } from '../services/chat/rotation.js';
import { countTowardsPause } from '../services/limits/floods.js';

export default {
  messageWritten: {
    written: 'conversations/{conversationId}/messages/{messageId}',
    async run(context, { params, before, after }) {
      if (!after) return;
      if (before) {
        await announceDeletion(context, params.conversationId, before);
      } else {
        await announceMessage(context, params.conversationId, after);
        await countTowardsPause(context, after.senderId, 'messages');
      }
    },
  },
  groupKeyMade: {
    created: 'conversations/{conversationId}/groupKeys/{keyId}',
    async run(context, { params }) {
      await listNeedsOfKey(context, params.conversationId, params.keyId);
      await countTowardsPause(context, parseGroupKeyId(params.keyId).makerId, 'keys');
    },
  },
  keyGranted: {
    created: 'conversations/{conversationId}/grants/{grantId}',
    run: (context, { params, after }) => closeNeed(context, params.conversationId, after),
  },
  deviceKeyPublished: {
    written: 'profiles/{uid}/keys/{kid}',
    async run(context, { params, after }) {
      if (!after) return;
      await welcomeDevice(context, params.uid, after.publicKey);
      await countTowardsPause(context, params.uid, 'keys');
    },
  },
  rotateGroupKeys: { schedule: 'every 60 minutes', run: rotateDueKeys },
};
