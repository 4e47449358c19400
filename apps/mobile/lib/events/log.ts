import type { Gate, PhoneEvent } from '@liftbar/types';
import type { Answer, Outcome } from '../open/outcome';
import type { Services } from '../session/services';

function log(
  { events, access }: Services,
  gate: Gate,
  answer: Answer,
  entry: Pick<PhoneEvent, 'kind' | 'result'>
) {
  const report = 'report' in answer ? answer.report : undefined;
  events.record({
    ...entry,
    siteId: gate.siteId,
    gateId: gate.id,
    at: new Date(access.now()).toISOString(),
    firmware: report?.firmware,
    revision: report?.revision,
  });
}

function entryOf(outcome: Outcome) {
  switch (outcome.kind) {
    case 'accepted':
      return { kind: 'open', result: 'accepted' } as const;
    case 'refused':
      return { kind: 'open_denied', result: outcome.status } as const;
    case 'noAccess':
      return { kind: 'open_denied', result: outcome.reason } as const;
    case 'unknown':
      return { kind: 'open', result: 'unknown' } as const;
    case 'radio':
      return null;
  }
}

/** A tap that never reached the module, and was not denied, leaves no event. */
export function logOpen(services: Services, gate: Gate, outcome: Outcome) {
  const entry = entryOf(outcome);
  if (entry) log(services, gate, outcome, entry);
}

export function logConfigure(services: Services, gate: Gate, answer: Answer) {
  if (answer.kind !== 'accepted') return;
  services.deliveries.setState({ [gate.id]: answer.report.revision });
  log(services, gate, answer, { kind: 'configure', result: 'accepted' });
}
