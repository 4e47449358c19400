import { z } from 'zod';
import { idSchema, inCalendar, instantSchema, textSchema } from './fields';

export const EVENTS_PER_UPLOAD = 200;

const PHONE_EVENT_KINDS = ['open', 'open_denied', 'configure'] as const;
export const EVENT_KINDS = [...PHONE_EVENT_KINDS, 'pair', 'remove'] as const;

/** What a phone reports. The server adds the account from the token. */
export const phoneEventSchema = z.object({
  id: z.cuid2().max(32),
  siteId: idSchema,
  gateId: idSchema,
  kind: z.enum(PHONE_EVENT_KINDS),
  result: textSchema.min(1).max(60),
  at: instantSchema.refine(inCalendar),
  offline: z.boolean(),
  firmware: z
    .string()
    .regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/)
    .optional(),
  revision: z.int32().nonnegative().optional(),
});
export type PhoneEvent = z.infer<typeof phoneEventSchema>;

export const gateEventSchema = phoneEventSchema
  .omit({ firmware: true, revision: true })
  .extend({
    kind: z.enum(EVENT_KINDS),
    accountId: idSchema,
    accountEmail: z.string(),
    gateName: z.string(),
    siteName: z.string(),
  });
export type GateEvent = z.infer<typeof gateEventSchema>;

/** Events are checked one by one, so that a bad one never blocks the rest. */
export const eventUploadSchema = z.object({
  events: z.array(z.unknown()).max(EVENTS_PER_UPLOAD),
});

export const eventReceiptsSchema = z.object({
  results: z.array(
    z.object({
      id: z.string().nullable(),
      status: z.enum(['stored', 'duplicate', 'rejected']),
    })
  ),
});
export type EventReceipts = z.infer<typeof eventReceiptsSchema>;

export const eventQuerySchema = z.object({
  siteId: idSchema.optional(),
  gateId: idSchema.optional(),
  cursor: z.string().optional(),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

export const eventPageSchema = z.object({
  events: z.array(gateEventSchema),
  nextCursor: z.string().nullable(),
});
export type EventPage = z.infer<typeof eventPageSchema>;
