import { closeLapsedCalls } from '../services/calls/progress.js';

export default {
  closeLapsedCalls: { schedule: 'every 1 minutes', run: closeLapsedCalls },
};
