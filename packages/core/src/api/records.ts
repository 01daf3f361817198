import { z } from 'zod';
import { ADMIN, endpoint, type Role } from './endpoint';
import { byId } from './fields';

interface RecordKind<Shape extends z.ZodRawShape, Response extends z.ZodType> {
  path: string;
  noun: string;
  input: z.ZodObject<Shape>;
  response: Response;
  readers: readonly Role[];
  /** Admins unless given. */
  writers?: readonly Role[];
}

/** The body of an edit: any of the fields, and in `expected` the values that its sender last saw. */
export function editOf<Shape extends z.ZodRawShape>(input: z.ZodObject<Shape>) {
  const fields = input.partial();
  return fields.extend({ expected: fields.optional() });
}

const count = z.number().optional();
/** Shifts and duties count only while they have hours to come. */
const dependants = z.object({ shifts: count, rateCards: count, staff: count, duties: count });
export type Dependants = z.output<typeof dependants>;

export function dependantsEndpoint(path: string, access: readonly Role[] = ADMIN) {
  return endpoint({
    method: 'GET',
    path: `${path}/:id/dependants`,
    summary: 'Count the records that deleting this one would take with it',
    access,
    params: byId,
    response: dependants,
  });
}

/** The calls on one record of a plain resource. Lists differ, so each resource declares its own. */
export function recordEndpoints<Shape extends z.ZodRawShape, Response extends z.ZodType>({
  path,
  noun,
  input,
  response,
  readers,
  writers = ADMIN,
}: RecordKind<Shape, Response>) {
  const one = { path: `${path}/:id`, params: byId, access: writers, response };
  return {
    create: endpoint({
      method: 'POST',
      path,
      summary: `Add a ${noun}`,
      access: writers,
      status: 201,
      body: input,
      response,
    }),
    read: endpoint({ ...one, method: 'GET', summary: `Read a ${noun}`, access: readers }),
    update: endpoint({ ...one, method: 'PATCH', summary: `Change a ${noun}`, body: editOf(input) }),
    remove: endpoint({ ...one, method: 'DELETE', summary: `Delete a ${noun}`, response: byId }),
  };
}
