import { EVENT_KINDS } from '@liftbar/types';
import { boolean, index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { instant, reference } from './columns';
import { gates } from './gates';
import { sites } from './sites';

export const eventKindEnum = pgEnum('event_kind', EVENT_KINDS);

export const events = pgTable(
  'events',
  {
    id: text().primaryKey(),
    siteId: reference(() => sites.id),
    gateId: reference(() => gates.id),
    accountId: reference(() => accounts.id),
    kind: eventKindEnum().notNull(),
    result: text().notNull(),
    at: instant().notNull(),
    offline: boolean().notNull(),
  },
  ({ siteId, gateId, accountId, at, id }) => [
    index('events_by_site').on(siteId, at, id),
    index('events_by_gate').on(gateId, siteId, at, id),
    index('events_by_account').on(accountId, siteId, at, id),
  ]
);
