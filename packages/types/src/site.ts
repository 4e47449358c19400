import { t } from '@liftbar/i18n';
import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from './fields';
import { gateSchema } from './gate';
import { membershipSchema } from './membership';

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const siteSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  timeZone: z.string(),
  createdAt: instantSchema,
});
export type Site = z.infer<typeof siteSchema>;

export const newSiteSchema = z.object({
  name: nameSchema,
  timeZone: z.string().max(64).refine(isTimeZone, t('invalid.timeZone')),
});
export type NewSite = z.infer<typeof newSiteSchema>;

/** A site as one member sees it. */
export const mySiteSchema = siteSchema.extend({
  membership: membershipSchema,
  gates: z.array(gateSchema),
});
export type MySite = z.infer<typeof mySiteSchema>;

export const siteListSchema = z.object({ sites: z.array(mySiteSchema) });
export type SiteList = z.infer<typeof siteListSchema>;
