import { number, object } from 'yup';
import { listPeople } from '../services/friends/list.js';

export default {
  list: {
    access: 'signedIn',
    input: object({ since: number().integer().min(0).max(1e14) }),
    run: (context, { uid }, input) => listPeople(context, uid, input),
  },
};
