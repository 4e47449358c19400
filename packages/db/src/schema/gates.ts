import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { bytes, instant, randomId, reference } from './columns';
import { sites } from './sites';

export interface Bar {
  membershipId: string;
  keyVersion: number;
  /** Unix milliseconds. */
  madeAt: number;
}

/** What a pairing attempt hands on to the gate that it becomes. */
const unitColumns = () => ({
  id: randomId(),
  siteId: reference(() => sites.id),
  name: text().notNull(),
  moduleId: text().notNull(),
  firmware: text().notNull(),
  encryptedKey: bytes().notNull(),
});

export const gateStateEnum = pgEnum('gate_state', ['active', 'removed']);

export const gates = pgTable(
  'gates',
  {
    ...unitColumns(),
    state: gateStateEnum().notNull().default('active'),
    keyVersion: integer().notNull().default(1),
    minKeyVersion: integer().notNull().default(0),
    /** Oldest first. */
    bars: jsonb().$type<Bar[]>().notNull().default([]),
    pulseMs: integer().notNull().default(500),
    autoCloseSec: integer(),
    revision: integer().notNull().default(1),
    deliveredRevision: integer().notNull().default(0),
    lastSeenAt: instant(),
    firmwareSeenAt: instant(),
  },
  (table) => [
    uniqueIndex('gates_by_module')
      .on(table.moduleId)
      .where(sql`state = 'active'`),
    index('gates_by_site').on(table.siteId),
    index('gates_with_bars')
      .on(table.id)
      .where(sql`bars <> '[]'`),
  ]
);

export const pairings = pgTable(
  'pairings',
  {
    ...unitColumns(),
    accountId: reference(() => accounts.id),
    proofHash: bytes().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [uniqueIndex('pairings_by_module').on(table.moduleId)]
);
