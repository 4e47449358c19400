import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

// Short enough for the 503 to reach a phone, which waits 10 s.
const TIMEOUT_MS = 7_000;

export type Mailer = ReturnType<typeof createMailer>;

export const createMailer = (settings: Settings) =>
  createTransport(
    {
      url: settings.SMTP_URL,
      pool: true,
      maxRequeues: 1,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: settings.MAIL_FROM }
  );
