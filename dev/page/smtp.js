import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../frontend/addresses.js';
import { addresses } from '../environment.js';
import { inbox } from './inbox.js';

/** A real SMTP server whose mail shows on the dev page. */
export async function startSmtp() {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _, done) {
      simpleParser(stream).then(({ to, subject, text }) => {
        inbox.mail.push({ to: to.text, subject, text });
        done();
      }, done);
    },
  });
  await once(server.listen(addresses.ports.smtp, LOOPBACK), 'listening');
  return () => server.close();
}
