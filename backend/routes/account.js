import { text, wholeNumber } from '@haatbaat/domain/fields.js';
import { object } from 'yup';
import { closeAccount } from '../services/account/deletion.js';
import { countNoticesSince, listNotices } from '../services/notices/list.js';

const noticeId = () => text({ min: 1, max: 400 }).matches(/^(?!__)[\w-]+$/);
const time = () => wholeNumber({ min: 0, max: 1e14 });

export default {
  notices: {
    access: 'signedIn',
    input: object({
      after: object({ id: noticeId(), createdAt: time() }).default(undefined),
    }),
    run: (context, { uid }, input) => listNotices(context, uid, input),
  },
  countNotices: {
    access: 'signedIn',
    input: object({ since: time() }),
    run: (context, { uid }, input) => countNoticesSince(context, uid, input),
  },
  delete: { access: 'evenSuspended', run: (context, { uid }) => closeAccount(context, uid) },
};
