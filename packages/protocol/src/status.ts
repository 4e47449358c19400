/** A status byte is the position in this list. */
export const STATUSES = [
  'accepted',
  'malformed',
  'unclaimed',
  'staleNonce',
  'badSignature',
  'revoked',
  'clockSkew',
  'notYetValid',
  'expired',
  'forbidden',
  'badPayload',
  'claimed',
  'locked',
  'wrongCode',
] as const;
export type Status = (typeof STATUSES)[number];

export const encodeStatus = (status: Status) =>
  Uint8Array.of(STATUSES.indexOf(status));

export const statusOf = (result: Uint8Array) => STATUSES[result[0] ?? -1];
