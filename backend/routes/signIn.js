import { codeRequestSchema, codeSchema } from '@haatbaat/domain/signIn/rules.js';
import { sendCode } from '../services/signIn/codes.js';
import { signIn } from '../services/signIn/signIn.js';

export default {
  sendCode: {
    access: 'anyone',
    input: codeRequestSchema,
    run: (context, caller, input) => sendCode(context, input, caller),
  },
  verifyCode: { access: 'anyone', input: codeSchema, run: (context, _, input) => signIn(context, input) },
};
