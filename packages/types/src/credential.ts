import { z } from 'zod';
import { bytesSchema, idSchema, instantSchema } from './fields';

export const credentialSchema = z.object({
  membershipId: idSchema,
  gateId: idSchema,
  keyVersion: z.int(),
  secret: bytesSchema(32),
  grant: bytesSchema(33),
  issuedAt: instantSchema,
  notBefore: instantSchema,
  expiresAt: instantSchema,
  /** Managers carry these two to the module. */
  sealedSettings: z.base64().optional(),
  revision: z.int().optional(),
});
export type Credential = z.infer<typeof credentialSchema>;

export const credentialSetSchema = z.object({
  serverTime: instantSchema,
  credentials: z.array(credentialSchema),
});
export type CredentialSet = z.infer<typeof credentialSetSchema>;
