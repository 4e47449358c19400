import type { Database } from '@liftbar/db';
import type { Logger } from 'pino';
import type { Keyring } from './keyring';
import type { Mailer } from './mail/mailer';

export interface Context {
  db: Database;
  keyring: Keyring;
  mailer: Mailer;
  log: Logger;
  /** Unix milliseconds. */
  now: () => number;
}
