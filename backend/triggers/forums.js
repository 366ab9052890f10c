import { openOverdueToAll, rerouteForAccount } from '../services/forums/rerouting.js';

export default {
  expertChanged: {
    written: 'accounts/{uid}',
    run: (context, { params, before, after }) => rerouteForAccount(context, params.uid, before, after),
  },
  overdueQuestions: { schedule: 'every 2 hours', run: openOverdueToAll },
};
