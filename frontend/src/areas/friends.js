import { reportSenders } from '../services/friends/reports.js';

export default { senders: reportSenders };
