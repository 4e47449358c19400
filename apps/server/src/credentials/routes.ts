import {
  capByHost,
  coversGate,
  credentialWindow,
  roleMay,
} from '@liftbar/access';
import { issueCredential } from '@liftbar/protocol';
import type { CredentialSet } from '@liftbar/types';
import { Router } from 'express';
import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import { iso } from '../time';
import { createEntitlementReader } from './entitlements';

export function credentialRoutes(context: Context) {
  const readEntitlements = createEntitlementReader(context.db);
  return Router().post('/refresh', async (_request, response) => {
    const now = context.now();
    const rows = await readEntitlements(callerOf(response).accountId, now);
    const credentials = rows.flatMap(({ member, host, gate }) => {
      const terms = capByHost(member, host, now);
      const window = coversGate(terms, gate.id) && credentialWindow(terms, now);
      if (!window) return [];
      return issueCredential(context.keyring.gateKeyOf(gate), gate, {
        ...window,
        membershipId: member.id,
        manages: roleMay(member.role, 'manageGates'),
        issuedAt: now,
      });
    });
    response.json({
      serverTime: iso(now),
      credentials,
    } satisfies CredentialSet);
  });
}
