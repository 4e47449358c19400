import type { Services } from './services';

const REFRESH_MS = 15 * 60_000;
const FIRST_RETRY_MS = 5_000;
const LAST_RETRY_MS = 2 * 60_000;

/** Keeps the phone in step with the server for as long as the sign-in lasts. */
export function startSync({ phone, access, events, removals }: Services) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;

  const isBehind = () =>
    access.store.getState().error !== null || events.store.getState().stalled;

  function plan() {
    clearTimeout(timer);
    if (stopped || !phone.store.getState().foreground) return;
    timer = setTimeout(sync, isBehind() ? retryMs : REFRESH_MS);
  }

  /** Never fails. */
  async function sync() {
    await Promise.all([access.refresh(), events.upload(), removals.finish()]);
    plan();
    retryMs = isBehind()
      ? Math.min(2 * retryMs, LAST_RETRY_MS)
      : FIRST_RETRY_MS;
  }

  const subscriptions = [
    phone.store.subscribe((now, before) => {
      if (
        (now.online && !before.online) ||
        (now.foreground && !before.foreground)
      )
        void sync();
      else if (!now.foreground) plan();
    }),
    events.store.subscribe((now, before) => {
      if (now.stalled && !before.stalled) plan();
    }),
  ];
  void sync();

  return {
    sync,
    stop() {
      stopped = true;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
