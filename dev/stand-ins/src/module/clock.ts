import type { Flash } from './flash';

const HOUR = 3600;

export type ModuleClock = ReturnType<typeof startClock>;

/** A battery-backed clock over a time source. All in seconds. */
export function startClock(flash: Flash, source: () => number) {
  let driftedAt = source();
  const read = () => source() + flash.clockOffset;
  const set = (time: number) => {
    flash.clockOffset = time - source();
  };
  return {
    source,
    read,
    set,
    catchUp: (issuedAt: number) => set(Math.max(read(), issuedAt)),
    driftToward(timestamp: number) {
      const allowed = Math.floor((source() - driftedAt) / HOUR);
      const step = Math.max(-allowed, Math.min(allowed, timestamp - read()));
      if (step === 0) return;
      flash.clockOffset += step;
      driftedAt = source();
    },
  };
}
