export interface Mailer {
  /** Sends plain text. Rejects when the mail server does not accept the message. */
  send(to: string, subject: string, body: string): Promise<void>;
}
