import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { InboxMessage } from '../controlApi';
import { HOST } from '../servicePorts';

/** Mail to an address with this prefix is rejected, to exercise delivery failures. */
const REJECTED_ADDRESS_PREFIX = 'undeliverable';

export interface MailInbox {
  messages: InboxMessage[];
  stop(): Promise<void>;
}

export async function startMailInbox(port: number): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(
        address.startsWith(REJECTED_ADDRESS_PREFIX) ? new Error('Mailbox unavailable') : undefined,
      );
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.unshift({ to: session.envelope.rcptTo[0].address, subject, text });
        callback();
      }, callback);
    },
  });
  await once(server.listen(port, HOST), 'listening');
  return { messages, stop: () => new Promise(resolve => server.close(() => resolve())) };
}
