import { accounts, memberships, type Queries } from '@liftbar/db';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { isListed } from './rows';

export const attachInvitations = (db: Queries, email: string) =>
  db
    .update(memberships)
    .set({
      accountId: accounts.id,
      state: sql`case state when 'invited' then 'active' else state end`,
    })
    .from(accounts)
    .where(
      and(
        eq(accounts.email, email),
        eq(memberships.inviteEmail, email),
        isNull(memberships.accountId),
        isListed
      )
    );
