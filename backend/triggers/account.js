import { finishDeletion, resumeDeletions } from '../services/account/deletion.js';

export default {
  accountClosed: {
    created: 'deletions/{uid}',
    run: (context, { params }) => finishDeletion(context, params.uid),
  },
  resumeDeletions: { schedule: 'every 60 minutes', run: resumeDeletions },
};
