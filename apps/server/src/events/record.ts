import { events } from '@liftbar/db';
import { createId } from '@paralleldrive/cuid2';
import type { SiteScope } from '../sites/scope';
import { iso } from '../time';

export const recordServerEvent = (
  { db, site, accountId, now }: SiteScope,
  gateId: string,
  kind: 'pair' | 'remove'
) =>
  db.insert(events).values({
    id: createId(),
    siteId: site.id,
    gateId,
    accountId,
    kind,
    result: 'accepted',
    at: iso(now),
    offline: false,
  });
