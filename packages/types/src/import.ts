import { z } from 'zod';

export const IMPORT_MAX_BYTES = 1024 * 1024;
export const IMPORT_MAX_ROWS = 500;
export const IMPORT_COLUMNS = [
  'email',
  'role',
  'valid_until',
  'gates',
] as const;

const importRowSchema = z.object({
  line: z.int(),
  email: z.string(),
  role: z.string(),
  validUntil: z.string(),
  gates: z.string(),
  error: z.string().nullable(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const importResultSchema = z.object({
  rows: z.array(importRowSchema),
  added: z.int(),
});
export type ImportResult = z.infer<typeof importResultSchema>;
