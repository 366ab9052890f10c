import { array, object } from 'yup';
import { choice, documentId, fault } from '../fields.js';
import { EXPERT_TAGS } from '../forums/experts.js';
import { LANGUAGE_CODES } from '../languages.js';

export const ROLES = ['member', 'expert', 'operator'];
export const PEOPLE_VIEWS = ['experts', 'operators', 'suspended'];

const someOf = (allowed) => array(choice(allowed)).max(allowed.length).default([]);

export const roleSchema = object({
  uid: documentId(),
  role: choice(ROLES),
  expertTags: someOf(EXPERT_TAGS).when('role', {
    is: 'expert',
    then: (tags) => tags.min(1, fault('field/choose')),
  }),
  expertLanguages: someOf(LANGUAGE_CODES),
});
