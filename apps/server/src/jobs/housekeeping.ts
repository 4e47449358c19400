import {
  invitationMails,
  pairings,
  rateLimits,
  sessions,
  signInCodes,
} from '@liftbar/db';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { dropOldBars } from '../gates/bars';
import { DAY, iso } from '../time';

export async function clearOldRecords(context: Context) {
  const { db } = context;
  const now = context.now();
  for (const table of [signInCodes, sessions, pairings]) {
    await db.delete(table).where(lte(table.expiresAt, iso(now)));
  }
  await db.delete(rateLimits).where(lte(rateLimits.expire, now));
  await db
    .delete(invitationMails)
    .where(lte(invitationMails.createdAt, iso(now - DAY)));
  await dropOldBars(db, now);
}
