import { randomBytes, randomUUID } from 'node:crypto';
import { credentialWindow, roleMay } from '@liftbar/access';
import {
  ApiError,
  NoConnectionError,
  type ApiAuth,
  type ApiClient,
} from '@liftbar/api-client';
import { issueCredential, sealTime, toSeconds } from '@liftbar/protocol';
import { answerOffer } from '@liftbar/protocol/cpace';
import {
  Refusal,
  type Gate,
  type Membership,
  type MySite,
  type PhoneEvent,
} from '@liftbar/types';
import { base64 } from '@scure/base';
import { newAccount, newGate, newMembership } from './entities';

const REFUSALS = {
  401: 'unauthorized',
  403: 'forbidden',
  409: 'conflict',
} as const;

/** `lostAnswer` does the work and then loses the answer. */
type Failure = 'timeout' | 'offline' | 'lostAnswer' | keyof typeof REFUSALS;

function refuse(status: keyof typeof REFUSALS): never {
  throw new ApiError(
    status,
    new Refusal(REFUSALS[status], `Refused with ${status}.`)
  );
}

const timeOut = () =>
  new Promise((_, reject) =>
    setTimeout(() => reject(new NoConnectionError()), 10_000)
  );

/** An in-memory ApiClient with one site. It stores and signs, and checks no rights. */
export function createFakeApi() {
  const site = {
    id: randomUUID(),
    name: 'North Lot',
    ownerId: randomUUID(),
    timeZone: 'UTC',
    createdAt: new Date().toISOString(),
  };
  const keys = new Map<string, { gate: Gate; gateKey: Uint8Array }>();
  const state = {
    site,
    gates: [] as Gate[],
    members: [] as Membership[],
    /** Every event that arrived, repeats too. */
    events: [] as (PhoneEvent & { email: string })[],
    calls: [] as string[],
    /** Decides the fate of each call. */
    failure: (_route: keyof ApiClient): Failure | undefined => undefined,
  };
  const keyOf = (id: string) => keys.get(id) ?? refuse(409);
  const memberWith = (id: string) =>
    state.members.find((member) => member.id === id) ?? refuse(403);

  function addMember(fields: Partial<Membership>) {
    const member = newMembership({ siteId: site.id, ...fields });
    state.members.push(member);
    return member;
  }

  function prepareGate(
    fields: Pick<Gate, 'name' | 'moduleId'>,
    gateKey: Uint8Array
  ) {
    const gate = newGate({
      siteId: site.id,
      name: fields.name,
      moduleId: fields.moduleId,
    });
    keys.set(gate.id, { gate, gateKey });
    return gate;
  }

  function credentialsOf(member: Membership, now: number) {
    const window = credentialWindow(member, now);
    const holder = {
      membershipId: member.id,
      manages: roleMay(member.role, 'manageGates'),
    };
    return state.gates.flatMap((gate) =>
      window
        ? issueCredential(
            keyOf(gate.id).gateKey,
            { ...gate, minKeyVersion: 0, bars: [] },
            { ...holder, ...window, issuedAt: now }
          )
        : []
    );
  }

  function routes(email: string): {
    [Route in keyof ApiClient]: (
      ...input: Parameters<ApiClient[Route]>
    ) => Awaited<ReturnType<ApiClient[Route]>>;
  } {
    const mine = () =>
      state.members.filter(
        (member) => member.inviteEmail === email && member.state !== 'revoked'
      );
    return {
      requestCode() {},
      signIn: (request) => ({
        token: request.email,
        account: newAccount(request.email),
      }),
      signOut() {},
      listSites: () => ({
        sites: mine().map((membership): MySite => ({
          ...site,
          membership,
          gates: state.gates,
        })),
      }),
      createSite(fields) {
        addMember({ inviteEmail: email, role: 'owner' });
        return Object.assign(site, fields);
      },
      deleteSite: () => void (state.members = []),
      listMembers: () => ({ members: state.members, nextCursor: null }),
      addMember: (_, { email: inviteEmail, role }) =>
        addMember({ inviteEmail, role }),
      changeMember: (_, id, patch) => Object.assign(memberWith(id), patch),
      removeMember: (_, id) => void (memberWith(id).state = 'revoked'),
      // Only the real server reads and writes CSV.
      getTemplate: () => refuse(403),
      importMembers: () => refuse(403),
      startPairing(request) {
        if (state.gates.some(({ moduleId }) => moduleId === request.moduleId))
          refuse(409);
        const { gateKey, answer } =
          answerOffer(request, base64.decode(request.offer), randomBytes) ??
          refuse(409);
        return {
          pairingId: prepareGate(request, gateKey).id,
          answer: base64.encode(answer),
        };
      },
      finishPairing({ pairingId }) {
        const { gate } = keyOf(pairingId);
        state.gates = [...new Set([...state.gates, gate])];
        return gate;
      },
      changeGate(id, patch) {
        const { gate } = keyOf(id);
        return Object.assign(gate, patch, { revision: gate.revision + 1 });
      },
      removeGate: (id) =>
        void (state.gates = state.gates.filter((gate) => gate.id !== id)),
      sealTime: (id, { nonce }) => ({
        sealedTime: base64.encode(
          sealTime(
            keyOf(id).gateKey,
            base64.decode(nonce),
            toSeconds(Date.now())
          )
        ),
      }),
      refreshCredentials() {
        const now = new Date();
        return {
          serverTime: now.toISOString(),
          credentials: mine().flatMap((member) =>
            credentialsOf(member, now.getTime())
          ),
        };
      },
      listEvents: () => ({
        events: state.events.toReversed().map((event) => ({
          ...event,
          accountId: newAccount(event.email).id,
          accountEmail: event.email,
          gateName: keyOf(event.gateId).gate.name,
          siteName: site.name,
        })),
        nextCursor: null,
      }),
      uploadEvents(events) {
        const known = new Set(state.events.map(({ id }) => id));
        state.events.push(...events.map((event) => ({ ...event, email })));
        return {
          results: events.map(({ id }) => ({
            id,
            status: known.has(id) ? 'duplicate' : 'stored',
          })),
        };
      },
    };
  }

  function createApi(auth?: ApiAuth) {
    const served = Object.entries(routes(auth?.token ?? '')).map(
      ([route, serve]) => [
        route,
        async (...input: unknown[]) => {
          state.calls.push(route);
          const failure = state.failure(route as keyof ApiClient);
          if (failure === 'timeout') await timeOut();
          if (failure === 401) auth?.onUnauthorized?.();
          if (typeof failure === 'number') refuse(failure);
          const answer =
            failure === 'offline' ? null : Reflect.apply(serve, null, input);
          if (failure) throw new NoConnectionError();
          return answer && JSON.parse(JSON.stringify(answer));
        },
      ]
    );
    return Object.fromEntries(served) as ApiClient;
  }

  return Object.assign(state, { createApi, addMember, prepareGate });
}
