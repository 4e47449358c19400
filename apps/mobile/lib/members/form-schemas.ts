import { whyBadPeriod } from '@liftbar/access';
import { t } from '@liftbar/i18n';
import { newMemberSchema } from '@liftbar/types';
import { z } from 'zod';

const { email, role, mode, validFrom, validUntil, gateIds } =
  newMemberSchema.required().shape;

/** Null stands for every gate. */
const chosenGates = gateIds.nullable();

const hasGates = z.refine<{ gateIds: string[] | null }>(
  (fields) => fields.gateIds?.length !== 0,
  {
    path: ['gateIds'],
    error: t('invalid.noGates'),
  }
);

export const memberTermsSchema = z.object({
  role,
  validUntil,
  gateIds: chosenGates,
});
export type MemberTerms = z.infer<typeof memberTermsSchema>;

export const memberFormSchema = memberTermsSchema
  .extend({ email })
  .check(hasGates);

export const guestFormSchema = (now: () => number) =>
  z
    .object({ email, mode, validFrom, validUntil, gateIds: chosenGates })
    .check(hasGates)
    .overwrite((guest) =>
      guest.mode === 'window'
        ? guest
        : { ...guest, validFrom: null, validUntil: null }
    )
    .superRefine((guest, context) => {
      const period = {
        ...guest,
        validFrom: guest.validFrom ?? new Date(now()).toISOString(),
      };
      const message = whyBadPeriod(period, now());
      if (message)
        context.addIssue({ code: 'custom', path: ['validUntil'], message });
    });
