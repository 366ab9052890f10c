import { mailComplaint, mailDailySummary } from '../services/console/staffMail.js';

export default {
  complaintMailed: {
    created: 'complaints/{complaintId}',
    run: (context, { params, after }) => mailComplaint(context, params.complaintId, after),
  },
  dailySummary: { schedule: 'every day 07:00', run: mailDailySummary },
};
