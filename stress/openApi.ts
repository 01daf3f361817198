import type { Site } from './site';

/** The parts of JSON Schema that the OpenAPI document uses. */
export interface Schema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  maxItems?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

interface Documented {
  description?: string;
  parameters?: { in: 'path' | 'query'; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface Operation {
  method: string;
  /** With `{name}` for each parameter. */
  path: string;
  access: string;
  /** An object with `path`, `query` and perhaps `body`. */
  input: Schema;
}

function inputOf({ parameters = [], requestBody }: Documented): Schema {
  const group = (place: string): Schema => {
    const members = parameters.filter((parameter) => parameter.in === place);
    return {
      type: 'object',
      properties: Object.fromEntries(members.map(({ name, schema }) => [name, schema])),
      required: members.filter(({ required }) => required).map(({ name }) => name),
    };
  };
  const body = requestBody?.content['application/json']?.schema;
  const properties = { path: group('path'), query: group('query'), ...(body && { body }) };
  return { type: 'object', properties, required: Object.keys(properties) };
}

/** Every call in the running server's own document. */
export async function listOperations(site: Site): Promise<Operation[]> {
  const response = await fetch(`${site.server.url}/openapi.json`);
  const { paths } = (await response.json()) as { paths: Record<string, Record<string, Documented>> };
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, documented]) => ({
      method: method.toUpperCase(),
      path,
      access: documented.description ?? '',
      input: inputOf(documented),
    })),
  );
}
