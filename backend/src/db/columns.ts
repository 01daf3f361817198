import { bigint, customType, uuid } from 'drizzle-orm/pg-core';

/** A time, read and written as ISO 8601 in UTC, so that two of them compare as text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export function primaryId() {
  return uuid().primaryKey().defaultRandom();
}

export function paise() {
  return bigint({ mode: 'number' });
}

/** Rises with every insert, for a stable order among rows of the same millisecond. */
export function insertionOrder() {
  return bigint({ mode: 'number' }).generatedByDefaultAsIdentity();
}
