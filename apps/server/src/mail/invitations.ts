import { invitationMails as mails } from '@liftbar/db';
import { t } from '@liftbar/i18n';
import { Refusal } from '@liftbar/types';
import { eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { sharedLimit } from '../limits';
import { attachInvitations } from '../members/attach';
import type { SiteScope } from '../sites/scope';
import { DAY, iso, MINUTE } from '../time';

const PER_INVITER_A_DAY = 10_000;
const PER_RECIPIENT_A_DAY = 20;
const RETRY_MS = MINUTE;

/** Queues the mail in the transaction that adds the members. */
export async function queueInvitations(
  { db, site, actor, now }: SiteScope,
  recipients: string[]
) {
  const inviter = actor.inviteEmail;
  const sent = await db.$count(mails, eq(mails.inviter, inviter));
  if (sent + recipients.length > PER_INVITER_A_DAY) {
    throw new Refusal(
      'rate_limited',
      t('refusal.limitReached.invitations', { limit: PER_INVITER_A_DAY })
    );
  }
  await db.execute(sql`
    insert into ${mails} (recipient, inviter, site_name, created_at, due_at)
    select unnest(${sql.param(recipients)}::text[]),
      ${inviter}, ${site.name}, ${iso(now)}, ${iso(now)}`);
}

/** Postponing a mail both hides it from other copies and plans its retry. */
async function claimNext({ db, now }: Context) {
  const next = db
    .select({ id: mails.id })
    .from(mails)
    .where(lte(mails.dueAt, iso(now())))
    .orderBy(mails.dueAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [mail] = await db
    .update(mails)
    .set({ dueAt: iso(now() + RETRY_MS) })
    .where(eq(mails.id, next))
    .returning();
  return mail;
}

/** False when it is worth another try. Fails when the mail server is away. */
async function deliver(
  { mailer, log }: Context,
  mail: typeof mails.$inferSelect
) {
  const { inviter, siteName: site } = mail;
  try {
    await mailer.sendMail({
      to: mail.recipient,
      subject: t('mail.invitationSubject', { site }),
      text: t('mail.invitationText', { site, inviter }),
    });
    return true;
  } catch (error) {
    const { command, responseCode } = error as {
      command?: string;
      responseCode?: number;
    };
    if (command !== 'RCPT TO' || !responseCode) throw error;
    log.warn({ invitation: mail.id, responseCode }, 'recipient refused');
    return responseCode >= 500;
  }
}

export async function sendDueInvitations(
  context: Context,
  stopping: AbortSignal
) {
  const { db } = context;
  const received = sharedLimit(db, 'invited', PER_RECIPIENT_A_DAY, DAY);
  while (!stopping.aborted) {
    const mail = await claimNext(context);
    if (!mail) return;
    // A first sign-in during the inviting transaction could not see it.
    await attachInvitations(db, mail.recipient);
    const hasHadEnough =
      (await received.get(mail.recipient))?.remainingPoints === 0;
    if (hasHadEnough || (await deliver(context, mail))) {
      await db.update(mails).set({ dueAt: null }).where(eq(mails.id, mail.id));
      await received.penalty(mail.recipient);
    }
  }
}
