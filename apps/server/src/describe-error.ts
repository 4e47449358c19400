import { DrizzleQueryError } from 'drizzle-orm';

/** What is safe to log: Drizzle's own message lists the query's parameters. */
export function describeError(error: unknown): {
  message: string;
  stack?: string;
} {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error instanceof Error
    ? { message: error.message, stack: error.stack }
    : { message: String(error) };
}
