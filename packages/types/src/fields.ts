import { t } from '@liftbar/i18n';
import { z } from 'zod';

export const PAGE_SIZE = 100;
const NAME_MAX = 60;

export const idSchema = z.uuid().toLowerCase();

export const emailSchema = z
  .string(t('invalid.email'))
  .trim()
  .toLowerCase()
  .max(254, t('invalid.email'))
  .pipe(z.email(t('invalid.email')));

/** No NUL, other control codes or half characters: PostgreSQL refuses some. */
export const textSchema = z
  .string()
  .refine(
    (text) => !/(?![\t\n\r])[\p{Cc}\p{Cs}]/u.test(text),
    t('invalid.nameCharacters')
  );

export const nameSchema = textSchema
  .overwrite((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
  .min(1, t('invalid.nameEmpty'))
  .refine(
    (name) => [...name].length <= NAME_MAX,
    t('invalid.nameLong', { max: NAME_MAX })
  );

/** What two spellings of one name have in common. */
export const foldName = (name: string) =>
  name.replace(/\s+/g, ' ').trim().toUpperCase().toLowerCase().normalize('NFC');

/** Far years overflow PostgreSQL's or ISO's range once an offset is applied. */
export const inCalendar = (text: string) => text >= '1970' && text < '9999';

export const instantSchema = z.iso.datetime({ offset: true });

/** A bare date is read in the site's time zone. */
export const dateOrInstantSchema = z
  .union(
    [
      z.iso.date(),
      instantSchema,
      z.iso.datetime({ offset: true, precision: -1 }),
    ],
    t('invalid.dateOrInstant')
  )
  .refine(inCalendar, t('invalid.year'));

export function bytesSchema(length: number) {
  const digits = Math.ceil((length * 4) / 3);
  const padding = (3 - (length % 3)) % 3;
  return z
    .string()
    .regex(
      new RegExp(`^[A-Za-z0-9+/]{${digits}}={${padding}}$`),
      t('invalid.bytes', { length })
    );
}

/** A code as people type it: spaces and dashes are ignored. */
export const digitsSchema = (length: number, message: string) =>
  z
    .string(message)
    .overwrite((text) => text.replace(/[\s\p{Pd}]/gu, ''))
    .regex(new RegExp(`^\\d{${length}}$`), message);

export const namesAField = z.refine<object>(
  (patch) => Object.keys(patch).length > 0,
  t('invalid.noChange')
);
