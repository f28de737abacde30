import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

type Received = Pick<ParsedMail, 'html' | 'headerLines' | 'attachments'> & {
  to: string;
  subject: string;
  text: string;
};

/** A real SMTP server on loopback that keeps what it is sent. */
export async function openMailbox(port = 0) {
  const received: Received[] = [];
  const mailbox = {
    /** For now, with a 451. */
    refusing: false,
    /** Addresses that it refuses for good, with a 550. */
    unknown: [] as string[],
    /** It greets, and then says nothing more. */
    silent: false,
    /** It keeps a mail, and never says that it did. */
    swallowing: false,
    /** How many senders it has left without an answer. */
    stalled: 0,
  };
  const refusal = (responseCode: number, text: string) =>
    Object.assign(new Error(text), { responseCode });
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    greetingDelay: 0,
    onMailFrom(_from, _session, done) {
      if (mailbox.silent) mailbox.stalled++;
      else done(mailbox.refusing ? refusal(451, 'Not now') : null);
    },
    onRcptTo: ({ address }, _session, done) =>
      done(mailbox.unknown.includes(address) ? refusal(550, `No user ${address}`) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(
        ({ subject = '', text = '', html = false, headerLines, attachments }) => {
          for (const { address } of envelope.rcptTo)
            received.push({ to: address, subject, text, html, headerLines, attachments });
          if (mailbox.swallowing) mailbox.stalled++;
          else done();
        },
        done,
      );
    },
  });
  // A sender that is killed resets its connection, which is no trouble for a mail server.
  server.on('error', () => undefined);
  const listener = server.listen(port, '127.0.0.1');
  const sockets = new Set<Socket>();
  listener.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  await once(listener, 'listening');
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** What has arrived since the last time. */
    take: () => received.splice(0),
    /** Drops its connections without a word, as a server that crashes does. */
    hangUp: () => sockets.forEach((socket) => socket.destroy()),
    close: () => new Promise<void>((closed) => server.close(closed)),
  });
}
