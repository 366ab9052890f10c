// Mail to the addresses in STAFF_MAIL. Only triggers send it, so a dead mail server holds up no member.
import { formatCount } from '@haatbaat/domain/console/lists.js';
import { formatDate } from '@haatbaat/domain/dates.js';
import consoleTexts from '@haatbaat/domain/locales/en/console.json' with { type: 'json' };
import english from '@haatbaat/domain/locales/en/index.js';
import { formatRupees } from '@haatbaat/domain/money.js';
import { createTranslator } from '@haatbaat/domain/translator.js';
import { commitOnce } from '../store/commitOnce.js';
import { readToday } from './today.js';

/** English, with the console's texts. */
export const staffTranslator = createTranslator('en', { en: { ...english, console: consoleTexts } });
const t = staffTranslator;

async function mailOnce(context, eventKey, { subject, lines, page }) {
  const { db, log, mailer, settings } = context;
  if (!mailer || settings.staffMail.length === 0) return;
  if (!(await commitOnce(context, `mail-${eventKey}`, db.batch()))) return;
  const text = [...lines, '', `${settings.appUrl ?? ''}/console/${page}`].join('\n');
  try {
    await mailer.send({ to: settings.staffMail, subject, text });
  } catch (error) {
    log.error(`The mail "${subject}" was not sent`, error);
  }
}

export const mailComplaint = (context, id, { ticket, topic, text }) =>
  mailOnce(context, `complaint-${id}`, {
    subject: `Complaint ${ticket}: ${t(`orders.complaint.topics.${topic}`)}`,
    lines: [text],
    page: `complaints?open=${id}`,
  });

export async function mailDailySummary(context) {
  const { work, sales } = await readToday(context);
  const { day, orders, salesPaise, refundedPaise } = sales.at(-2);
  await mailOnce(context, `summary-${day}`, {
    subject: `Haatbaat on ${formatDate(t, day)}: ${formatRupees(salesPaise)} sold`,
    lines: [
      `Orders: ${orders}`,
      `Sales: ${formatRupees(salesPaise)}`,
      `Refunded: ${formatRupees(refundedPaise)}`,
      '',
      ...Object.entries(work).map(
        ([name, count]) => `${t(`console.today.work.${name}`)}: ${formatCount(count)}`,
      ),
    ],
    page: 'today',
  });
}
