import { randomInt, timingSafeEqual } from 'node:crypto';
import { signInCodes as codes } from '@liftbar/db';
import { t } from '@liftbar/i18n';
import { Refusal, type SignInRequest } from '@liftbar/types';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { describeError } from '../describe-error';
import { sharedLimit, spend } from '../limits';
import { DAY, iso, MINUTE } from '../time';

const CODE_MINUTES = 10;
const GUESSES_PER_CODE = 5;

export function createSignInCodes({ db, keyring, mailer, log, now }: Context) {
  const codesPerEmail = sharedLimit(db, 'codes-email', 5, 15 * MINUTE);
  const codesPerIp = sharedLimit(db, 'codes-ip', 200, 15 * MINUTE);
  const wrongGuesses = sharedLimit(db, 'wrong-guesses', 30, DAY);
  const hashOf = ({ email, code }: SignInRequest) =>
    keyring.hashCode(code + email);

  async function mail(email: string, code: string) {
    try {
      await mailer.sendMail({
        to: email,
        subject: t('mail.codeSubject', { code }),
        text: t('mail.codeText', { code, minutes: CODE_MINUTES }),
      });
    } catch (error) {
      // A mail server's refusal may quote the subject.
      const reason = describeError(error).message.replaceAll(code, '…');
      log.error({ reason }, 'a sign-in code could not be mailed');
      await codesPerEmail.reward(email);
      throw new Refusal('unavailable', t('refusal.mailAway'));
    }
  }

  async function send(email: string, ip: string) {
    await spend(codesPerIp, ip);
    await spend(codesPerEmail, email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const fresh = {
      codeHash: hashOf({ email, code }),
      guesses: 0,
      expiresAt: iso(now() + CODE_MINUTES * MINUTE),
    };
    await db
      .insert(codes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({ target: codes.email, set: fresh });
    await mail(email, code);
  }

  // Each guess is counted before it is judged, so parallel ones gain nothing.
  async function redeem(request: SignInRequest) {
    const ofEmail = eq(codes.email, request.email);
    await spend(wrongGuesses, request.email);
    const [live] = await db
      .update(codes)
      .set({ guesses: sql`${codes.guesses} + 1` })
      .where(
        and(
          ofEmail,
          lt(codes.guesses, GUESSES_PER_CODE),
          gt(codes.expiresAt, iso(now()))
        )
      )
      .returning();
    const [used] =
      live && timingSafeEqual(live.codeHash, hashOf(request))
        ? await db
            .delete(codes)
            .where(and(ofEmail, eq(codes.codeHash, live.codeHash)))
            .returning()
        : [];
    if (!used)
      throw new Refusal('unauthorized', t('refusal.wrongCode'), 'code');
    await wrongGuesses.reward(request.email);
  }

  return { send, redeem };
}
