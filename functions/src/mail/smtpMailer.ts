import { createTransport } from 'nodemailer';
import { MAIL_FROM, SMTP_URL } from '../config';
import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 8000;

/** A callable that uses this must list `SMTP_URL` in its secrets. */
export const smtpMailer: Mailer = {
  async send(to, subject, body) {
    const transport = createTransport({
      url: SMTP_URL.value(),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({ from: MAIL_FROM.value(), to, subject, text: body });
  },
};
