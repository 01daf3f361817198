import type { Profile } from '@ambufleet/core/api/auth';
import { eq } from 'drizzle-orm';
import { hospitals } from '../../db/schema/hospitals';
import { users } from '../../db/schema/users';
import type { Db } from '../../db/types';
import { found } from '../../http/refusals';
import { readOrganisationAs } from '../organisation/organisation';
import { managesMap } from './owners';

export async function readProfile(db: Db, userId: string): Promise<Profile> {
  const rows = await db
    .select({ user: users, hospitalName: hospitals.name })
    .from(users)
    .leftJoin(hospitals, eq(hospitals.id, users.hospitalId))
    .where(eq(users.id, userId));
  const { user, hospitalName } = found(rows, 'user');
  return {
    user,
    hospitalName,
    organisation: user.orgId ? await readOrganisationAs(db, user.orgId, user.role) : null,
    managesMap: await managesMap(db, userId),
  };
}
