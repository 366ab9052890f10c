import { sendMembership } from '../services/forums/groups.js';

export default { senders: { membership: sendMembership } };
