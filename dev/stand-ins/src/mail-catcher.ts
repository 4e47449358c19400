import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailCatcher(port = 0) {
  const inbox: (Email & { recipients: string[] })[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then((mail) => inbox.push({ ...mail, recipients }))
        .then(() => done(), done);
    },
  });
  // A sender that is killed mid-mail resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const address = smtp.server.address() as AddressInfo;

  const mailTo = (email: string) =>
    inbox.filter(({ recipients }) => recipients.includes(email));
  return {
    inbox,
    mailTo,
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    lastCode(email: string) {
      const code = mailTo(email)
        .flatMap(({ subject }) => subject?.match(/^\d{6}/) ?? [])
        .at(-1);
      if (!code) throw new Error(`No sign-in code has reached ${email}`);
      return code;
    },
    stop: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
  };
}
