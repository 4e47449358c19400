import {
  coversGate,
  forbidFor,
  requireRight,
  type Right,
} from '@liftbar/access';
import { gates } from '@liftbar/db';
import { t } from '@liftbar/i18n';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { notFound } from '../http/errors';
import type { SiteScope } from '../sites/scope';
import { isActiveGate } from './rows';

export async function siteOfGate({ db }: Context, gateId: string) {
  const [gate] = await db
    .select({ siteId: gates.siteId })
    .from(gates)
    .where(eq(gates.id, gateId));
  return gate?.siteId ?? notFound();
}

/** An active gate of the site, over which the caller has the right. */
export async function requireGate(
  { db, site, actor, now }: SiteScope,
  gateId: string,
  right: Right
) {
  requireRight(actor, right, now);
  const [gate] = await db
    .select()
    .from(gates)
    .where(and(eq(gates.id, gateId), eq(gates.siteId, site.id), isActiveGate));
  if (!gate) notFound();
  if (!coversGate(actor, gateId)) forbidFor(t('refusal.gateNotYours'));
  return gate;
}
