import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { bytes, instant, randomId, reference } from './columns';

export const accounts = pgTable('accounts', {
  id: randomId(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  createdAt: instant().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: bytes().notNull(),
  guesses: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: bytes().primaryKey(),
    accountId: reference(() => accounts.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_by_expiry').on(table.expiresAt)]
);

/** The columns, in this order, are what rate-limiter-flexible writes. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
