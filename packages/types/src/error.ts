import { z } from 'zod';

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** For bad input: the field at fault, and the message without its name. */
    field: z.string().optional(),
    reason: z.string().optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

const STATUS_OF_CODE = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  guest_limit: 409,
  module_claimed: 409,
  already_member: 409,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type RefusalCode = keyof typeof STATUS_OF_CODE;

/** A "no" with a reason that is fit to show to the person who asked. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly field?: string
  ) {
    super(message);
    this.status = STATUS_OF_CODE[code];
  }
}
