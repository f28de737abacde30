/** Compares two OpenAPI documents, as a program that was written for the older one would notice. */

interface Schema {
  type?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  items?: Schema;
  prefixItems?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  [limit: string]: unknown;
}
type Content = { content?: Record<string, { schema: Schema }> };
interface Operation {
  parameters?: { name: string; required?: boolean; schema: Schema }[];
  requestBody?: Content;
  responses: Record<string, Content>;
  security: unknown[];
  description?: string;
}
export type Api = { paths: Record<string, Record<string, Operation>> };

/** One place in an input or a reply: what it can hold, and whether it is always there. */
interface Place {
  values: Set<string>;
  required: boolean;
  limits: Schema;
}

const LOWER_LIMITS = ['minimum', 'minLength', 'minItems'];
const UPPER_LIMITS = ['maximum', 'maxLength', 'maxItems'];

const alternatives = (schema: Schema): Schema[] => schema.anyOf?.flatMap(alternatives) ?? [schema];

function valuesOf({ type = 'anything', ...schema }: Schema): string[] {
  const listed = 'const' in schema ? [schema.const] : schema.enum;
  return listed?.map((value) => JSON.stringify(value)) ?? [type];
}

/** Every place in a schema, by its path. The forms of a union are taken together. */
function* placesIn(schemas: Schema[], path: string, required = true): Generator<[string, Place]> {
  const forms = schemas.flatMap(alternatives);
  const limits = Object.assign({}, ...forms) as Schema;
  yield [path, { values: new Set(forms.flatMap(valuesOf)), required, limits }];

  const items = forms.flatMap<Schema>((form) => form.prefixItems ?? form.items ?? []);
  if (items.length > 0) yield* placesIn(items, `${path}[]`);
  const objects = forms.filter(({ properties }) => properties);
  for (const name of new Set(objects.flatMap(({ properties = {} }) => Object.keys(properties)))) {
    const fields = objects.flatMap<Schema>(({ properties }) => properties?.[name] ?? []);
    const always = objects.every((object) => object.required?.includes(name));
    yield* placesIn(fields, `${path}.${name}`, always);
  }
}

const bodyOf = (message?: Content) => Object.values(message?.content ?? {}).map((c) => c.schema);

const inputOf = ({ parameters = [], requestBody }: Operation) =>
  new Map([
    ...placesIn(bodyOf(requestBody), 'input'),
    ...parameters.flatMap(({ name, schema, required = false }) => [
      ...placesIn([schema], `input.${name}`, required),
    ]),
  ]);

const replyOf = ({ responses }: Operation) => new Map(placesIn(bodyOf(responses[200]), 'reply'));

/** The values of one place that the other cannot hold. */
function beyond(one: Place, other: Place): string[] {
  const typeOf = (value: string) => (/^["\d]/.test(value) ? typeof JSON.parse(value) : value);
  if (other.values.has('anything')) return [];
  return [...one.values].filter((v) => !other.values.has(v) && !other.values.has(typeOf(v)));
}

function* inputChanges(old: Map<string, Place>, today: Map<string, Place>) {
  for (const [path, place] of today) {
    const parentWasThere = old.has(path.replace(/\.\w+$/, ''));
    const isField = /\.\w+$/.test(path);
    if (isField && parentWasThere && place.required && !old.get(path)?.required)
      yield `${path} is required`;
  }
  for (const [path, before] of old) {
    const after = today.get(path);
    if (!after) {
      yield `${path} is gone`;
      continue;
    }
    for (const value of beyond(before, after)) yield `${path} cannot be ${value}`;
    const limit = (place: Place, name: string, none: number) => Number(place.limits[name] ?? none);
    for (const name of LOWER_LIMITS)
      if (limit(after, name, -Infinity) > limit(before, name, -Infinity))
        yield `${path} has a higher ${name}`;
    for (const name of UPPER_LIMITS)
      if (limit(after, name, Infinity) < limit(before, name, Infinity))
        yield `${path} has a lower ${name}`;
  }
}

function* replyChanges(old: Map<string, Place>, today: Map<string, Place>) {
  for (const [path, before] of old) {
    const after = today.get(path);
    if (!after) yield `${path} is gone`;
    else {
      if (before.required && !after.required) yield `${path} can be absent`;
      for (const value of beyond(after, before)) yield `${path} can be ${value}`;
    }
  }
}

function* operationChanges(before: Operation, after: Operation) {
  if (after.security.length > before.security.length) yield 'needs a token';
  if (after.description && !before.description) yield 'is for admins only';
  yield* inputChanges(inputOf(before), inputOf(after));
  yield* replyChanges(replyOf(before), replyOf(after));
}

/** Lines such as `GET /api/agenda reply.matches[].status can be "void"`. Additions are no change. */
export const breakingChanges = (old: Api, today: Api): string[] =>
  Object.entries(old.paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, before]) => {
      const after = today.paths[path]?.[method];
      const changes = after ? [...operationChanges(before, after)] : ['is gone'];
      return changes.map((change) => `${method.toUpperCase()} /api${path} ${change}`);
    }),
  );
