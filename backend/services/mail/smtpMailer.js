import { createTransport } from 'nodemailer';

/** The `Mailer` for the SMTP server in settings, or null when they name none. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  const transport = createTransport(smtpUrl, { from: mailFrom });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ to, subject, text });
    },
  };
}
