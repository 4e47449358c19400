import { customType, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';

/** ISO 8601 text on our side, so that a row has the API's shape. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (text) => new Date(text).toISOString(),
});

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const randomId = () => uuid().primaryKey().defaultRandom();

export const reference = (target: () => AnyPgColumn) =>
  uuid().notNull().references(target);
