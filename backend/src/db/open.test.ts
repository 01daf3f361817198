import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openTestDatabase } from '../testing/database';
import { outageOf } from './errors';
import { migrate } from './migrations';
import { organisations } from './schema/organisations';
import { type Database, queryRows } from './types';

let database: Database;
beforeAll(async () => {
  database = await openTestDatabase();
});
afterAll(() => database.close());

const anOrganisation = { name: 'Trial', city: 'Jaipur', createdAt: '2027-01-05T18:40:00.123Z' };

describe('either database', () => {
  test('gives counts and times as text, in UTC', async () => {
    const query = sql`select count(*), ${'2027-01-06T00:10:00+05:30'}::timestamptz as at, ${sql.param([1, 2])}::int[] as list`;
    expect(await queryRows(database.db, query)).toEqual([
      { count: '1', at: '2027-01-05 18:40:00+00', list: [1, 2] },
    ]);
  });

  test('names the constraint that a write broke, and carries on', async () => {
    const [stored] = await database.db.insert(organisations).values(anOrganisation).returning();
    expect(stored).toMatchObject(anOrganisation);
    for (let repeat = 0; repeat < 3; repeat++) {
      const error = await database.db
        .insert(organisations)
        .values(stored!)
        .catch((thrown) => thrown);
      expect(error.cause).toMatchObject({ code: '23505', constraint: 'organisations_pkey' });
      expect(outageOf(error)).toBeNull();
    }
  });

  test('keeps parallel transactions apart, and undoes those that throw', async () => {
    const before = await database.db.$count(organisations);
    await Promise.allSettled(
      Array.from({ length: 20 }, (_, turn) =>
        database.db.transaction(async (tx) => {
          await tx.insert(organisations).values(anOrganisation);
          if (turn % 2) await tx.execute(sql`select 1 / ${0}::int`);
        }),
      ),
    );
    expect(await database.db.$count(organisations)).toBe(before + 10);
  });

  test('answers a repeated statement from its new values', async () => {
    for (let value = 0; value < 12; value++) {
      expect(await queryRows(database.db, sql`select ${value}::int * 2 as twice`)).toEqual([
        { twice: value * 2 },
      ]);
    }
  });

  test('is refused once a newer version has migrated it', async () => {
    await database.db.execute(
      sql`insert into drizzle.__drizzle_migrations (hash) values ('from the future')`,
    );
    await expect(migrate(database.db)).rejects.toThrow('written by a newer version');
  });
});
