import { outranks } from './rights';
import { coversGate, endOf, isInForce, startOf, type Terms } from './standing';

/**
 * Whether a change takes access to a gate away, which calls for a key bump.
 * The guests' "Access on" switch is left out on purpose.
 */
export function losesAccess(
  before: Terms,
  after: Terms,
  gateId: string,
  now: number
) {
  if (!isInForce(before, now) || !coversGate(before, gateId)) return false;
  return (
    !isInForce(after, now) ||
    !coversGate(after, gateId) ||
    outranks(before.role, after.role) ||
    endOf(after) < endOf(before) ||
    startOf(after) > startOf(before)
  );
}
