import { coversGate, credentialWindow } from '@liftbar/access';
import type { ApiClient } from '@liftbar/api-client';
import {
  credentialSetSchema,
  idSchema,
  siteListSchema,
  type MySite,
} from '@liftbar/types';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Phone } from '../phone';
import { STORED } from '../storage/keys';

const walletSchema = credentialSetSchema.extend({
  /** Server time minus phone time, in milliseconds. */
  clockOffset: z.number(),
});
type Wallet = z.infer<typeof walletSchema>;

interface AccessState {
  /** Null until storage or the server has supplied it. */
  sites: MySite[] | null;
  wallet: Wallet | null;
  lastSiteId: string | null;
  /** Why the latest refresh failed. */
  error: unknown;
}

export type AccessStore = ReturnType<typeof createAccessStore>;

/** All that Open needs, held in memory and mirrored in storage. */
export function createAccessStore(
  phone: Phone,
  api: ApiClient,
  accountId: string
) {
  const { records, secretRecords } = phone;
  const store = createStore<AccessState>(() => ({
    sites: null,
    wallet: null,
    lastSiteId: null,
    error: null,
  }));
  const keys = {
    sites: STORED.sites(accountId),
    wallet: STORED.credentials(accountId),
    lastSite: STORED.lastSite(accountId),
  };
  // Refreshes are numbered, so that a late, older answer is dropped.
  let asked = 0;
  const applied = { sites: 0, wallet: 0, error: 0 };
  let wiped = false;

  function apply<Part extends keyof typeof applied>(
    part: Part,
    value: AccessState[Part],
    request: number
  ) {
    if (wiped || request < applied[part]) return false;
    applied[part] = request;
    store.setState({ [part]: value });
    return true;
  }

  // A failed write costs only the next cold start: memory stays right.
  async function keepWallet(wallet: Wallet, request: number) {
    if (apply('wallet', wallet, request))
      await secretRecords.write(keys.wallet, wallet).catch(() => {});
  }

  /** The server's time, as well as the phone can tell. It never predates the last refresh. */
  function now() {
    const { wallet } = store.getState();
    return wallet
      ? Math.max(
          phone.now() + wallet.clockOffset,
          Date.parse(wallet.serverTime)
        )
      : phone.now();
  }

  async function refreshWallet(request: number) {
    const sentAt = phone.now();
    const set = await api.refreshCredentials();
    const clockOffset = Math.round(
      Date.parse(set.serverTime) - (sentAt + phone.now()) / 2
    );
    await keepWallet({ ...set, clockOffset }, request);
  }

  async function refreshSites(request: number) {
    const list = await api.listSites();
    if (apply('sites', list.sites, request))
      await records.write(keys.sites, list).catch(() => {});
    return list.sites;
  }

  /** News of lost access counts even when the new credentials did not arrive. */
  async function dropLostCredentials(sites: MySite[], request: number) {
    const { wallet } = store.getState();
    if (!wallet) return;
    const credentials = wallet.credentials.filter(({ membershipId, gateId }) =>
      sites.some(
        ({ membership }) =>
          membership.id === membershipId &&
          coversGate(membership, gateId) &&
          credentialWindow(membership, now())
      )
    );
    if (credentials.length < wallet.credentials.length)
      await keepWallet({ ...wallet, credentials }, request);
  }

  return {
    store,
    now,

    /** Fills in from storage whatever is still missing. Never fails. */
    async restore() {
      const [list, wallet, lastSiteId] = await Promise.all([
        records.read(keys.sites, siteListSchema).catch(() => null),
        secretRecords.read(keys.wallet, walletSchema).catch(() => null),
        records.read(keys.lastSite, idSchema).catch(() => null),
      ]);
      if (list) apply('sites', list.sites, 0);
      if (wallet) apply('wallet', wallet, 0);
      store.setState((state) => ({
        lastSiteId: state.lastSiteId ?? lastSiteId,
      }));
    },

    /** Never fails. True when it brought new credentials. */
    async refresh() {
      const request = ++asked;
      const [wallet, sites] = await Promise.allSettled([
        refreshWallet(request),
        refreshSites(request),
      ]);
      const failure = [wallet, sites].find(
        (part) => part.status === 'rejected'
      );
      apply('error', failure?.reason ?? null, request);
      if (failure && sites.status === 'fulfilled')
        await dropLostCredentials(sites.value, request);
      return wallet.status === 'fulfilled';
    },

    rememberSite(lastSiteId: string) {
      store.setState({ lastSiteId });
      records.write(keys.lastSite, lastSiteId).catch(() => {});
    },

    async wipe() {
      wiped = true;
      store.setState({ wallet: null });
      await Promise.allSettled([
        secretRecords.remove(keys.wallet),
        records.remove(keys.sites),
        records.remove(keys.lastSite),
      ]);
    },
  };
}
