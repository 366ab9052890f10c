import { togetherSenders } from '../services/together/sharedOrders.js';

export default { senders: togetherSenders };
