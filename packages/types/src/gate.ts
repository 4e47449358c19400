import { t } from '@liftbar/i18n';
import { z } from 'zod';
import {
  bytesSchema,
  digitsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  namesAField,
} from './fields';

export const GATES_PER_SITE = 200;
export const PULSE_MS = { min: 200, max: 5000 };
export const AUTO_CLOSE_SEC = { min: 5, max: 600 };

export const moduleIdSchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{10}$/);

const gateNameSchema = nameSchema.refine(
  (name) => !name.includes(';'),
  t('invalid.gateNameSemicolon')
);

const wholeNumber = (range: { min: number; max: number }, message: string) =>
  z.int(message).min(range.min, message).max(range.max, message);

export const gateSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  name: z.string(),
  moduleId: moduleIdSchema,
  keyVersion: z.int(),
  pulseMs: z.int(),
  autoCloseSec: z.int().nullable(),
  firmware: z.string(),
  lastSeenAt: instantSchema.nullable(),
  state: z.enum(['active', 'removed']),
  /** Changes are waiting while `deliveredRevision` is behind `revision`. */
  revision: z.int(),
  deliveredRevision: z.int(),
});
export type Gate = z.infer<typeof gateSchema>;

export const gateSettingsSchema = z.strictObject({
  name: gateNameSchema,
  pulseMs: wholeNumber(PULSE_MS, t('invalid.pulse', PULSE_MS)),
  autoCloseSec: wholeNumber(
    AUTO_CLOSE_SEC,
    t('invalid.autoClose', AUTO_CLOSE_SEC)
  ).nullable(),
});

export const gatePatchSchema = gateSettingsSchema.partial().check(namesAField);
export type GatePatch = z.infer<typeof gatePatchSchema>;

export const pairingRequestSchema = z.object({
  siteId: idSchema,
  name: gateNameSchema,
  moduleId: moduleIdSchema,
  setupCode: digitsSchema(8, t('invalid.setupCode')),
  offer: bytesSchema(51),
});
export type PairingRequest = z.infer<typeof pairingRequestSchema>;

export const pairingSchema = z.object({
  pairingId: idSchema,
  answer: bytesSchema(64),
});
export type Pairing = z.infer<typeof pairingSchema>;

export const pairingProofSchema = z.object({
  pairingId: idSchema,
  proof: bytesSchema(32),
});
export type PairingProof = z.infer<typeof pairingProofSchema>;

export const timeRequestSchema = z.object({ nonce: bytesSchema(16) });
export type TimeRequest = z.infer<typeof timeRequestSchema>;

export const sealedTimeSchema = z.object({ sealedTime: bytesSchema(36) });
export type SealedTime = z.infer<typeof sealedTimeSchema>;
