import { ACCESS_MODES, MEMBERSHIP_STATES, ROLES } from '@liftbar/types';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { instant, randomId, reference } from './columns';

export const sites = pgTable(
  'sites',
  {
    id: randomId(),
    name: text().notNull(),
    ownerId: reference(() => accounts.id),
    timeZone: text().notNull(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [index('sites_by_owner').on(table.ownerId)]
);

export const roleEnum = pgEnum('role', ROLES);
export const membershipStateEnum = pgEnum(
  'membership_state',
  MEMBERSHIP_STATES
);
export const accessModeEnum = pgEnum('access_mode', ACCESS_MODES);

export const memberships = pgTable(
  'memberships',
  {
    id: randomId(),
    siteId: reference(() => sites.id),
    accountId: uuid().references(() => accounts.id),
    inviteEmail: text().notNull(),
    role: roleEnum().notNull(),
    state: membershipStateEnum().notNull(),
    grantedById: reference(() => accounts.id),
    /** For a guest: the granter's membership, which caps this one. */
    hostId: uuid().references((): AnyPgColumn => memberships.id),
    validFrom: instant(),
    validUntil: instant(),
    mode: accessModeEnum().notNull(),
    allowOn: boolean().notNull().default(true),
    allGates: boolean().notNull(),
    gateIds: uuid().array().notNull(),
    offlineUntil: instant(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('memberships_by_email')
      .on(table.siteId, table.inviteEmail)
      .where(sql`state <> 'revoked'`),
    index('memberships_by_account')
      .on(table.accountId, table.siteId)
      .where(sql`account_id is not null`),
    index('memberships_by_host')
      .on(table.hostId)
      .where(sql`host_id is not null`),
    index('memberships_of_managers')
      .on(table.siteId)
      .where(sql`role in ('owner', 'admin', 'operator')`),
    index('memberships_unattached')
      .on(table.inviteEmail)
      .where(sql`account_id is null`),
    index('memberships_by_end')
      .on(table.siteId, table.validUntil)
      .where(
        sql`valid_until is not null and state in ('invited', 'active', 'suspended')`
      ),
    check(
      'guests_have_a_host',
      sql`(role = 'temporary') = (host_id is not null)`
    ),
  ]
);

/** Mail to send once its transaction commits. Kept a day, for the limit. */
export const invitationMails = pgTable(
  'invitation_mails',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    recipient: text().notNull(),
    inviter: text().notNull(),
    siteName: text().notNull(),
    createdAt: instant().notNull(),
    /** Null once there is nothing left to do. */
    dueAt: instant(),
  },
  (table) => [
    index('invitation_mails_by_inviter').on(table.inviter),
    index('invitation_mails_due')
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ]
);
