import { requireRight } from '@liftbar/access';
import { t } from '@liftbar/i18n';
import {
  dateOrInstantSchema,
  emailSchema,
  foldName,
  Refusal,
  ROLES,
  type ImportResult,
  type ImportRow,
  type NewMember,
} from '@liftbar/types';
import { gatesOfSite } from '../gates/rows';
import { parseInput } from '../http/input';
import {
  findMembers,
  planInvitation,
  saveInvitations,
  type Invitation,
} from '../members/invite';
import type { SiteScope } from '../sites/scope';
import { readList } from './read-list';

type GatesByName = Map<string, { id: string; name: string }>;

const ROLE_OF_SPELLING = new Map(
  ROLES.filter((role) => role !== 'owner').flatMap((role) => [
    [role, role],
    [foldName(t(`role.${role}`)), role],
  ])
);

function rowError(message: string): never {
  throw new Refusal('invalid', message);
}

const namesIn = (cell: string) =>
  cell
    .split(';')
    .map((name) => name.trim())
    .filter(Boolean);

/** The row as a clean file would spell it. */
function tidy(row: ImportRow, gates: GatesByName): ImportRow {
  const names = namesIn(row.gates).map(
    (name) => gates.get(foldName(name))?.name ?? name
  );
  return {
    ...row,
    email: row.email.toLowerCase(),
    role: ROLE_OF_SPELLING.get(foldName(row.role)) ?? row.role,
    validUntil: row.validUntil.toUpperCase(),
    gates: names.join(';') || row.gates,
  };
}

function toRequest(row: ImportRow, gates: GatesByName): NewMember {
  const idOf = (name: string) =>
    gates.get(foldName(name))?.id ??
    rowError(t('importProblem.unknownGate', { name }));
  return {
    email: parseInput(emailSchema, row.email),
    role: ROLE_OF_SPELLING.get(row.role) ?? rowError(t('importProblem.role')),
    validUntil: row.validUntil
      ? parseInput(dateOrInstantSchema, row.validUntil)
      : null,
    gateIds: row.gates
      ? [...new Set(row.gates.split(';').map(idOf))]
      : undefined,
  };
}

async function checkList(scope: SiteScope, file: Buffer) {
  requireRight(scope.actor, 'manageMembers', scope.now);
  const gates: GatesByName = new Map(
    (await gatesOfSite(scope)).map((gate) => [foldName(gate.name), gate])
  );
  const rows = readList(file).map((row) => tidy(row, gates));
  const copies = new Map<string, number>();
  for (const { email } of rows) copies.set(email, (copies.get(email) ?? 0) + 1);
  const members = await findMembers(scope, [...copies.keys()]);

  const invitations: Invitation[] = [];
  for (const row of rows.filter(({ error }) => !error)) {
    try {
      const request = toRequest(row, gates);
      if (copies.get(row.email) !== 1)
        rowError(t('importProblem.repeatedEmail'));
      invitations.push(planInvitation(scope, request, members));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      row.error = error.message;
    }
  }
  return { rows, invitations };
}

export async function previewList(
  scope: SiteScope,
  file: Buffer
): Promise<ImportResult> {
  const { rows } = await checkList(scope, file);
  return { rows, added: 0 };
}

export async function importList(
  scope: SiteScope,
  file: Buffer
): Promise<ImportResult> {
  const { rows, invitations } = await checkList(scope, file);
  await saveInvitations(scope, invitations);
  return { rows, added: invitations.length };
}
