import {
  decodeGrant,
  deriveSecret,
  encodeResult,
  encodeStatus,
  isSignedWith,
  RIGHTS,
  sameBytes,
  unsealSettings,
  unsealTime,
  type Command,
  type Grant,
  type Status,
} from '@liftbar/protocol';
import { PULSE_MS } from '@liftbar/types';
import { hex } from '@scure/base';
import type { SimulatedModule } from '../simulated-module';

const MAX_SKEW_SECONDS = 120;
const TAPS_REMEMBERED = 16;

function refusalOf(
  unit: SimulatedModule,
  { cmd, timestamp }: Command,
  grant: Grant
): Status | undefined {
  const { minKeyVersion, bars } = unit.flash.settings;
  const barred = bars.some(
    (bar) =>
      grant.membershipId.startsWith(bar.membershipId) &&
      grant.keyVersion < bar.keyVersion
  );
  if (barred || grant.keyVersion < minKeyVersion) return 'revoked';
  if (cmd !== 'syncClock') {
    const clock = unit.clock.read();
    if (Math.abs(timestamp - clock) > MAX_SKEW_SECONDS) return 'clockSkew';
    if (clock < grant.notBefore) return 'notYetValid';
    if (Math.max(clock, timestamp) >= grant.expiresAt) return 'expired';
  }
  const needed =
    cmd === 'configure' || cmd === 'reset' ? RIGHTS.manage : RIGHTS.open;
  return grant.rights & needed ? undefined : 'forbidden';
}

function open(unit: SimulatedModule, command: Command, grant: Grant) {
  const { flash, clock } = unit;
  const tapId = hex.encode(command.tapId);
  const tap = grant.membershipId + tapId;
  if (flash.recentTaps.includes(tap)) return;
  flash.recentTaps = [...flash.recentTaps, tap].slice(-TAPS_REMEMBERED);
  unit.pulse({ tapId, grant, clock: clock.read() });
  clock.driftToward(command.timestamp);
}

function perform(
  unit: SimulatedModule,
  command: Command,
  grant: Grant,
  gateKey: Uint8Array
): Status {
  if (command.cmd === 'open') open(unit, command, grant);
  if (command.cmd === 'configure') {
    const settings = unsealSettings(gateKey, command.payload);
    if (
      !settings ||
      settings.pulseMs < PULSE_MS.min ||
      settings.pulseMs > PULSE_MS.max
    )
      return 'badPayload';
    if (settings.revision > unit.flash.settings.revision)
      unit.flash.settings = settings;
  }
  if (command.cmd === 'syncClock') {
    const time = unsealTime(gateKey, command.nonce, command.payload);
    if (time === null) return 'badPayload';
    unit.clock.set(time);
  }
  return 'accepted';
}

export function answerCommand(
  unit: SimulatedModule,
  command: Command,
  frame: Uint8Array,
  liveNonce?: Uint8Array
) {
  const { flash, clock, firmware } = unit;
  if (!flash.gateKey) return encodeStatus('unclaimed');
  if (!liveNonce || !sameBytes(command.nonce, liveNonce))
    return encodeStatus('staleNonce');
  const gateKey = hex.decode(flash.gateKey);
  const secret = deriveSecret(gateKey, command.grant);
  if (!isSignedWith(frame, secret)) return encodeStatus('badSignature');

  const grant = decodeGrant(command.grant);
  flash.claimed = true;
  clock.catchUp(grant.issuedAt);
  const status =
    refusalOf(unit, command, grant) ?? perform(unit, command, grant, gateKey);
  const report = {
    clock: clock.read(),
    revision: flash.settings.revision,
    firmware,
  };
  if (status === 'accepted' && command.cmd === 'reset') unit.pressResetButton();
  return encodeResult(status, report, frame, secret);
}
