import { randomBytes } from 'node:crypto';
import { accounts, onlyRow, sessions } from '@liftbar/db';
import type { Session } from '@liftbar/types';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { attachInvitations } from '../members/attach';
import { DAY, iso } from '../time';

const IDLE_LIFE_MS = 90 * DAY;

export interface Caller {
  accountId: string;
  tokenHash: Buffer;
}

/** The first sign-in creates the account. */
export async function startSession(
  { db, keyring, now }: Context,
  email: string
): Promise<Session> {
  const account = onlyRow(
    await db
      .insert(accounts)
      .values({
        email,
        displayName: email.slice(0, email.indexOf('@')),
        createdAt: iso(now()),
      })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning()
  );
  await attachInvitations(db, email);
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({
    tokenHash: keyring.hashToken(token),
    accountId: account.id,
    expiresAt: iso(now() + IDLE_LIFE_MS),
  });
  return { token, account };
}

export function createSessionFinder({ db, keyring, now }: Context) {
  const byToken = db
    .select({ accountId: sessions.accountId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_by_token');

  return async (token: string): Promise<Caller | undefined> => {
    const tokenHash = keyring.hashToken(token);
    const [session] = await byToken.execute({ tokenHash });
    const lifeLeft = session ? Date.parse(session.expiresAt) - now() : 0;
    if (!session || lifeLeft <= 0) return undefined;
    // Renewed once a day, so that most requests write nothing.
    if (lifeLeft < IDLE_LIFE_MS - DAY) {
      await db
        .update(sessions)
        .set({ expiresAt: iso(now() + IDLE_LIFE_MS) })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return { accountId: session.accountId, tokenHash };
  };
}

export const endSession = ({ db }: Context, { tokenHash }: Caller) =>
  db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
