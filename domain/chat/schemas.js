import { array, object, string } from 'yup';
import { documentId, text } from '../fields.js';
import { MEMBERS_PER_REQUEST } from './limits.js';

const withoutUnderscore = () => documentId().matches(/^[^_]+$/);

export const groupId = withoutUnderscore;
export const memberId = withoutUnderscore;

export const kid = () =>
  string()
    .required()
    .matches(/^[0-9a-f]{32}$/);

export const memberIds = () => array(memberId()).default([]).max(MEMBERS_PER_REQUEST);

export const groupNameSchema = object({ name: text({ min: 1, max: 60 }) });

export const groupSchema = groupNameSchema.shape({
  conversationId: groupId(),
  photoUrl: text({ max: 1000 }).nullable().default(null),
});
