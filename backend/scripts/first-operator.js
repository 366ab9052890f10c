// `npm run first-operator -- MOBILE`. Later operators are appointed in the console.
import { AppError } from '@haatbaat/domain/errors.js';
import { parse } from '@haatbaat/domain/fields.js';
import { formatPhone } from '@haatbaat/domain/phone.js';
import { phoneSchema } from '@haatbaat/domain/signIn/rules.js';
import { appointFirstOperator } from '../services/console/roles.js';
import { staffTranslator } from '../services/console/staffMail.js';
import { openProject } from './openProject.js';

try {
  const typed = process.argv.slice(2).join('');
  if (!typed) throw new Error('Usage: npm run first-operator -- MOBILE');
  const { phone } = parse(phoneSchema, { phone: typed });
  const { context, target } = await openProject();
  await appointFirstOperator(context, phone);
  console.log(`${formatPhone(phone)} is an operator of ${target}. Sign in with it at /console.`);
} catch (error) {
  console.error(error instanceof AppError ? staffTranslator.error(error) : error.message);
  process.exit(1);
}
