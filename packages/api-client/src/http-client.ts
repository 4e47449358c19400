import * as Api from '@liftbar/types';
import type { ApiClient } from './api-client';
import {
  createRequester,
  csv,
  json,
  nothing,
  type HttpOptions,
} from './request';

function withQuery(path: string, query: Record<string, string | undefined>) {
  const given = Object.entries(query).flatMap(([name, value]) =>
    value ? [[name, value]] : []
  );
  return `${path}?${new URLSearchParams(given)}`;
}

export function createHttpClient(options: HttpOptions): ApiClient {
  const call = createRequester(options);
  const members = (siteId: string) => `/sites/${siteId}/members`;
  const membership = json(Api.membershipSchema);
  const gate = json(Api.gateSchema);
  return {
    requestCode: (request) => call('POST', '/auth/code', nothing, request),
    signIn: (request) =>
      call('POST', '/auth/session', json(Api.sessionSchema), request),
    signOut: () => call('DELETE', '/auth/session', nothing),

    listSites: () => call('GET', '/sites', json(Api.siteListSchema)),
    createSite: (site) => call('POST', '/sites', json(Api.siteSchema), site),
    deleteSite: (siteId) => call('DELETE', `/sites/${siteId}`, nothing),

    listMembers: (siteId, query) =>
      call(
        'GET',
        withQuery(members(siteId), query),
        json(Api.memberPageSchema)
      ),
    addMember: (siteId, member) =>
      call('POST', members(siteId), membership, member),
    changeMember: (siteId, memberId, patch) =>
      call('PATCH', `${members(siteId)}/${memberId}`, membership, patch),
    removeMember: (siteId, memberId) =>
      call('DELETE', `${members(siteId)}/${memberId}`, nothing),
    getTemplate: (siteId) => call('GET', `/sites/${siteId}/template`, csv),
    importMembers: (siteId, file, { dryRun }) =>
      call(
        'POST',
        `/sites/${siteId}/import?dryRun=${dryRun}`,
        json(Api.importResultSchema),
        file
      ),

    startPairing: (request) =>
      call('POST', '/gates/pairings', json(Api.pairingSchema), request),
    finishPairing: (proof) => call('POST', '/gates', gate, proof),
    changeGate: (gateId, patch) =>
      call('PATCH', `/gates/${gateId}`, gate, patch),
    removeGate: (gateId) => call('DELETE', `/gates/${gateId}`, nothing),
    sealTime: (gateId, request) =>
      call(
        'POST',
        `/gates/${gateId}/time`,
        json(Api.sealedTimeSchema),
        request
      ),

    refreshCredentials: () =>
      call('POST', '/credentials/refresh', json(Api.credentialSetSchema)),
    listEvents: (query) =>
      call('GET', withQuery('/events', query), json(Api.eventPageSchema)),
    uploadEvents: (events) =>
      call('POST', '/events', json(Api.eventReceiptsSchema), { events }),
  };
}
