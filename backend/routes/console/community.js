import { choice, documentId } from '@haatbaat/domain/fields.js';
import { forumSchema } from '@haatbaat/domain/forums/groups.js';
import { pageCursor } from '@haatbaat/domain/pageCursor.js';
import { REPORT_STATUSES, reportTargetSchema } from '@haatbaat/domain/reports/schema.js';
import { object } from 'yup';
import { suspendedAmong } from '../../services/console/people.js';
import { createStandardForums, listForums, saveForum } from '../../services/forums/manage.js';
import { cursorSchema } from '../../services/forums/paging.js';
import { listOverdueQuestions } from '../../services/forums/queue.js';
import { listReports } from '../../services/reports/list.js';
import { dismissReport, hideContent, restoreContent } from '../../services/reports/moderate.js';
import { action, lookup } from './kinds.js';

const onReport = (run) =>
  action(reportTargetSchema, run, ({ kind, targetId }) => ({ subject: `${kind} ${targetId}` }));

export default {
  forums: lookup(object(), listForums),
  saveForum: action(forumSchema.shape({ id: documentId().optional() }), saveForum, ({ name }) => ({
    subject: name.en,
  })),
  createCropForums: action(object(), (context) => createStandardForums(context)),
  waitingQuestions: lookup(object({ after: cursorSchema }), listOverdueQuestions),

  reports: lookup(
    object({ status: choice(REPORT_STATUSES), after: pageCursor() }),
    async (context, input) => {
      const page = await listReports(context, input);
      return { ...page, suspendedIds: await suspendedAmong(context, Object.keys(page.members)) };
    },
  ),
  hideContent: onReport(hideContent),
  restoreContent: onReport(restoreContent),
  dismissReport: onReport(dismissReport),
};
