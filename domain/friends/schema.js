import { object, string } from 'yup';
import { phone, text } from '../fields.js';

const NO_HALF_EMOJI = /^[^\ud800-\udfff]*$/u;

export const peoplePageSchema = object({
  after: string().strict().max(300).matches(NO_HALF_EMOJI),
  text: text({ max: 100 }),
});

export const findFriendSchema = object({ phone: phone() });
