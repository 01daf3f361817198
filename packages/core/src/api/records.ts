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
    update: endpoint({ ...one, method: 'PATCH', summary: `Change a ${noun}`, body: input.partial() }),
    remove: endpoint({ ...one, method: 'DELETE', summary: `Delete a ${noun}`, response: byId }),
  };
}
