import { randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import { requireRight } from '@liftbar/access';
import { gates, memberships, pairings, type Queries } from '@liftbar/db';
import { t } from '@liftbar/i18n';
import { answerOffer } from '@liftbar/protocol/cpace';
import {
  GATES_PER_SITE,
  Refusal,
  type Pairing,
  type PairingProof,
  type PairingRequest,
} from '@liftbar/types';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { recordServerEvent } from '../events/record';
import { changeSite, type SiteScope } from '../sites/scope';
import { iso, MINUTE } from '../time';
import {
  gateColumns,
  gatesOfSite,
  gateWithModule,
  requireFreeName,
} from './rows';

const ATTEMPT_LIFE_MS = 10 * MINUTE;

const claimed = () => new Refusal('module_claimed', t('refusal.moduleClaimed'));

async function requireRoomFor(scope: SiteScope, name: string) {
  const others = await gatesOfSite(scope);
  requireFreeName(name, others);
  if (others.length >= GATES_PER_SITE) {
    throw new Refusal(
      'conflict',
      t('refusal.limitReached.gates', { limit: GATES_PER_SITE })
    );
  }
}

/** Step 2. It cancels any earlier attempt on the module. */
export async function startPairing(
  { keyring }: Context,
  scope: SiteScope,
  request: PairingRequest
): Promise<Pairing> {
  const { db, site, actor, accountId, now } = scope;
  const { name, moduleId } = request;
  requireRight(actor, 'manageGates', now);
  const keys = answerOffer(
    request,
    Buffer.from(request.offer, 'base64'),
    randomBytes
  );
  if (!keys) throw new Refusal('invalid', t('refusal.pairingProof'), 'offer');

  const id = randomUUID();
  const attempt = {
    id,
    siteId: site.id,
    accountId,
    name,
    moduleId,
    firmware: keys.firmware,
    encryptedKey: keyring.encryptGateKey(id, keys.gateKey),
    proofHash: keyring.hashProof(Buffer.from(keys.proof).toString('base64')),
    expiresAt: iso(now + ATTEMPT_LIFE_MS),
  };
  await db
    .insert(pairings)
    .values(attempt)
    .onConflictDoUpdate({ target: pairings.moduleId, set: attempt });
  // Checked after the write, which waits for a step 4 that is under way: an
  // answer handed out then would replace the key of the gate that it saves.
  const [taken] = await gateWithModule(db, moduleId);
  if (taken) throw claimed();
  await requireRoomFor(scope, name);
  return { pairingId: id, answer: Buffer.from(keys.answer).toString('base64') };
}

async function saveGate(
  scope: SiteScope,
  attempt: typeof pairings.$inferSelect
) {
  const { db, actor, now } = scope;
  const { accountId, proofHash, expiresAt, ...unit } = attempt;
  await requireRoomFor(scope, unit.name);
  const [gate] = await db
    .insert(gates)
    .values({ ...unit, lastSeenAt: iso(now) })
    .onConflictDoNothing()
    .returning(gateColumns);
  if (!gate) throw claimed();
  if (!actor.allGates) {
    await db
      .update(memberships)
      .set({ gateIds: [...actor.gateIds, gate.id] })
      .where(eq(memberships.id, actor.id));
  }
  await recordServerEvent(scope, gate.id, 'pair');
  return gate;
}

/** Step 4. The gate takes the attempt's id, so a repeat finds the same gate. */
export async function finishPairing(
  context: Context,
  accountId: string,
  { pairingId, proof }: PairingProof
) {
  async function lockAttempt(db: Queries) {
    const [attempt] = await db
      .select()
      .from(pairings)
      .where(
        and(
          eq(pairings.id, pairingId),
          eq(pairings.accountId, accountId),
          gt(pairings.expiresAt, iso(context.now()))
        )
      )
      .for('update');
    if (!attempt) throw new Refusal('not_found', t('refusal.pairingLapsed'));
    return attempt;
  }

  const { siteId } = await lockAttempt(context.db);
  return changeSite(context, { siteId, accountId }, async (scope) => {
    requireRight(scope.actor, 'manageGates', scope.now);
    const attempt = await lockAttempt(scope.db);
    if (!timingSafeEqual(attempt.proofHash, context.keyring.hashProof(proof))) {
      throw new Refusal('invalid', t('refusal.pairingProof'), 'proof');
    }
    const [saved] = await gateWithModule(scope.db, attempt.moduleId);
    return saved?.id === attempt.id ? saved : saveGate(scope, attempt);
  });
}
