import { z } from 'zod';
import {
  dateOrInstantSchema,
  emailSchema,
  idSchema,
  instantSchema,
  namesAField,
  textSchema,
} from './fields';
import { GATES_PER_SITE } from './gate';

/** Highest first. */
export const ROLES = [
  'owner',
  'admin',
  'operator',
  'user',
  'temporary',
] as const;
export type Role = (typeof ROLES)[number];

export const MEMBERSHIP_STATES = [
  'invited',
  'active',
  'suspended',
  'expired',
  'revoked',
] as const;
export type MembershipState = (typeof MEMBERSHIP_STATES)[number];

export const ACCESS_MODES = ['permanent', 'window', 'whileAllowed'] as const;

export const membershipSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  accountId: idSchema.nullable(),
  inviteEmail: z.string(),
  role: z.enum(ROLES),
  state: z.enum(MEMBERSHIP_STATES),
  /** The granter's account. */
  grantedById: idSchema,
  validFrom: instantSchema.nullable(),
  validUntil: instantSchema.nullable(),
  mode: z.enum(ACCESS_MODES),
  allowOn: z.boolean(),
  allGates: z.boolean(),
  gateIds: z.array(idSchema),
  /** No credential issued so far lasts beyond this. */
  offlineUntil: instantSchema.nullable(),
  updatedAt: instantSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

const gateIdsSchema = z
  .array(idSchema)
  .max(GATES_PER_SITE)
  .overwrite((ids) => [...new Set(ids)]);

// Strict, because a misspelt limit must not mean "every gate, for ever".
export const newMemberSchema = z.strictObject({
  email: emailSchema,
  role: z.enum(ROLES),
  mode: z.enum(ACCESS_MODES).optional(),
  validFrom: dateOrInstantSchema.nullish(),
  validUntil: dateOrInstantSchema.nullish(),
  gateIds: gateIdsSchema.optional(),
});
export type NewMember = z.infer<typeof newMemberSchema>;

export const memberPatchSchema = z
  .strictObject({
    role: z.enum(ROLES),
    state: z.enum(['active', 'suspended']),
    validUntil: dateOrInstantSchema.nullable(),
    gateIds: gateIdsSchema,
    allGates: z.boolean(),
    allowOn: z.boolean(),
  })
  .partial()
  .check(namesAField);
export type MemberPatch = z.infer<typeof memberPatchSchema>;

export const memberQuerySchema = z.object({
  q: textSchema.trim().toLowerCase().max(254).optional(),
  id: idSchema.optional(),
  guests: z.literal('mine').optional(),
  cursor: z.string().optional(),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;

export const memberPageSchema = z.object({
  members: z.array(membershipSchema),
  nextCursor: z.string().nullable(),
});
export type MemberPage = z.infer<typeof memberPageSchema>;
