import { bytesSchema } from '@liftbar/types';
import { z } from 'zod';

const unsetIfEmpty = (value: unknown) => (value === '' ? undefined : value);
const wholeNumber = (max: number, fallback: number) =>
  z.preprocess(
    unsetIfEmpty,
    z.coerce.number().int().min(0).max(max).default(fallback)
  );

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().regex(/^.*\S@\S.*$/),
  SERVER_KEY: bytesSchema(32),
  HOST: z.preprocess(unsetIfEmpty, z.string().default('127.0.0.1')),
  PORT: wholeNumber(65_535, 3000),
  TRUST_PROXY: wholeNumber(16, 0),
});
export type Settings = z.infer<typeof settingsSchema>;

const EXPECTED: Record<PropertyKey, string> = {
  DATABASE_URL: 'an address such as postgres://user:password@host/liftbar',
  SMTP_URL: 'an address such as smtps://user:password@host',
  MAIL_FROM: 'a sender such as "Liftbar <gates@example.org>"',
  SERVER_KEY: '32 random bytes in base64 (openssl rand -base64 32)',
  PORT: 'a port number',
  TRUST_PROXY: 'the number of proxies in front of the server',
};

/** The error names each bad setting, and never repeats its value. */
export function readSettings<Read>(
  schema: z.ZodType<Read>,
  env: NodeJS.ProcessEnv
) {
  const read = schema.safeParse(env);
  if (read.success) return read.data;
  const names = new Set(read.error.issues.map(({ path }) => String(path[0])));
  throw new Error(
    [...names].map((name) => `${name} must be ${EXPECTED[name]}.`).join('\n')
  );
}
