import { choice, documentId, wholeNumber } from '@haatbaat/domain/fields.js';
import { PAY_METHODS } from '@haatbaat/domain/orders/status.js';
import { pageCursor } from '@haatbaat/domain/pageCursor.js';
import { replyLanguage } from '@haatbaat/domain/text/fields.js';
import { DAY, HOUR } from '@haatbaat/domain/time.js';
import { MAX_PEOPLE, openHours, startSchema, TICKS } from '@haatbaat/domain/together/rules.js';
import { boolean, object } from 'yup';
import { joinShared, noteSentTo } from '../services/together/guests.js';
import {
  cancelShared,
  extendShared,
  removePerson,
  startShared,
  tickShare,
} from '../services/together/host.js';
import { placeShared } from '../services/together/place.js';
import { listShared, openShared, presentShared } from '../services/together/view.js';

const one = object({ sharedId: documentId(), language: replyLanguage() });

/** For the phone's queue, which needs no answer. */
const doing = (input, work) => ({
  access: 'member',
  input,
  async run(context, { uid }, request) {
    await work(context, uid, request);
  },
});

/** Answers with the shared order as it then stands. */
const showing = (input, work, more) => ({
  access: 'member',
  input,
  run: async (context, { uid }, request) =>
    presentShared(context, uid, await work(context, uid, request), request.language),
  ...more,
});

export default {
  list: {
    access: 'signedIn',
    input: object({ after: pageCursor() }),
    run: (context, { uid }, input) => listShared(context, uid, input),
  },
  get: showing(one, openShared, { access: 'signedIn' }),
  start: showing(one.concat(startSchema), startShared, { limit: { max: 20, per: DAY } }),
  sentTo: doing(one.shape({ conversationId: documentId() }), noteSentTo),
  join: doing(one, joinShared),
  remove: showing(one.shape({ personId: documentId() }), removePerson),
  extend: showing(one.shape({ hours: openHours() }), extendShared),
  cancel: showing(one, cancelShared),
  place: showing(one.shape({ version: documentId(), payMethod: choice(PAY_METHODS) }), placeShared, {
    limit: { max: 60, per: HOUR },
  }),
  tick: doing(
    one.shape({
      index: wholeNumber({ min: 0, max: MAX_PEOPLE - 1 }),
      tick: choice(TICKS),
      done: boolean().required(),
    }),
    tickShare,
  ),
};
