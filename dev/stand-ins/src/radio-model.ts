/** How long the radio takes. docs/performance.md explains each figure. */
export const RADIO = {
  advertisingMs: 100,
  defaultIntervalMs: 45,
  fastIntervalMs: 15,
  /** A new connection interval applies this many intervals after it is asked for. */
  intervalsToSpeedUp: 6,
  intervalsPerRoundTrip: 2,
  discoveryRoundTrips: 6,
  defaultMtu: 23,
};

/** A long read ends with a short piece. */
export const roundTripsToRead = (bytes: number, mtu: number) =>
  Math.floor(bytes / (mtu - 1)) + 1;

/** A long write is one request for each piece, and one to execute them. */
export const roundTripsToWrite = (bytes: number, mtu: number) =>
  bytes <= mtu - 3 ? 1 : Math.ceil(bytes / (mtu - 5)) + 1;

export const untilNextAdvertisement = (at: number) =>
  RADIO.advertisingMs - (at % RADIO.advertisingMs);

/** When round trips begun at `start` end, on a link that is fast from `fastFrom`. */
export function afterRoundTrips(
  start: number,
  roundTrips: number,
  fastFrom: number
) {
  let at = start;
  for (
    let left = roundTrips * RADIO.intervalsPerRoundTrip;
    left > 0;
    left -= 1
  ) {
    at += at >= fastFrom ? RADIO.fastIntervalMs : RADIO.defaultIntervalMs;
  }
  return at;
}

export const fastFromRequestAt = (at: number) =>
  at + RADIO.intervalsToSpeedUp * RADIO.defaultIntervalMs;
