/** Everything that the app stores. Released names must keep working. */
export const STORED = {
  /** Secure storage. */
  session: 'session',
  credentials: (accountId: string) => `credentials.${accountId}`,

  /** Plain storage, which an uninstall clears even on iOS. */
  signedIn: 'signed-in',
  sites: (accountId: string) => `sites.${accountId}`,
  lastSite: (accountId: string) => `last-site.${accountId}`,

  /** Plain storage that outlasts a sign-out: one entry each, under a prefix. */
  events: (accountId: string) => `event.${accountId}.`,
  removals: (accountId: string) => `removal.${accountId}.`,
};
