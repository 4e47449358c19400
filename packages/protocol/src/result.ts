import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  decodeFirmware,
  encodeFirmware,
  fieldReader,
  hmac,
  sameBytes,
  u32,
} from './bytes';
import { macOf } from './command';
import { encodeStatus, statusOf, type Status } from './status';

const LABEL = utf8ToBytes('liftbar-result');
const REPORT_BYTES = 12;
const TAG_BYTES = 16;

/** The module answers these before it knows a secret to sign with. */
const UNSIGNED: Status[] = [
  'malformed',
  'unclaimed',
  'staleNonce',
  'badSignature',
];

export interface ModuleReport {
  clock: number;
  revision: number;
  firmware: string;
}

export interface CommandResult {
  /** `unverified`: the bytes are not this module's answer to this frame. */
  status: Status | 'unverified';
  /** Present only when the result was signed. */
  report?: ModuleReport;
}

const withTag = (report: Uint8Array, frame: Uint8Array, secret: Uint8Array) =>
  concatBytes(
    report,
    hmac(secret, LABEL, macOf(frame), report).subarray(0, TAG_BYTES)
  );

export const encodeResult = (
  status: Status,
  { clock, revision, firmware }: ModuleReport,
  frame: Uint8Array,
  secret: Uint8Array
) =>
  withTag(
    concatBytes(
      encodeStatus(status),
      u32(clock),
      u32(revision),
      encodeFirmware(firmware)
    ),
    frame,
    secret
  );

export function decodeResult(
  result: Uint8Array,
  frame: Uint8Array,
  secret: Uint8Array
): CommandResult {
  const status = statusOf(result);
  if (status && result.length === 1 && UNSIGNED.includes(status))
    return { status };
  const report = result.subarray(0, REPORT_BYTES);
  if (!status || !sameBytes(result, withTag(report, frame, secret))) {
    return { status: 'unverified' };
  }
  const read = fieldReader(report.subarray(1));
  return {
    status,
    report: {
      clock: read.uint(4),
      revision: read.uint(4),
      firmware: decodeFirmware(read.bytes(3)),
    },
  };
}
