import { object } from 'yup';
import { phone } from '../fields.js';

export const findFriendSchema = object({ phone: phone() });
