import { object } from 'yup';
import { choice, documentId } from '../fields.js';

const REPORT_KINDS = ['post', 'comment', 'question', 'answer', 'member'];
export const REPORT_REASONS = ['spam', 'fraud', 'abuse', 'harmful', 'indecent', 'other'];
export const REPORT_STATUSES = ['open', 'hidden', 'closed'];

export const reportTargetSchema = object({ kind: choice(REPORT_KINDS), targetId: documentId() });

export const reportSchema = reportTargetSchema.shape({ reason: choice(REPORT_REASONS) });
