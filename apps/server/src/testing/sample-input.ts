/** Makes up an input that a route's schema accepts, so that a walk gets past validation. */
import { randomUUID } from 'node:crypto';
import { type Type, type } from 'arktype';

/** Stands wherever the input takes an id. */
export const SOME_ID = randomUUID();

interface Shape {
  type?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Shape[];
  properties?: Record<string, Shape>;
  required?: string[];
  prefixItems?: Shape[];
  items?: Shape;
  minItems?: number;
  minimum?: number;
  maximum?: number;
  pattern?: string;
}

/** A string whose form the schema only reveals by refusing it. */
class Guess {
  tries = 0;
  constructor(readonly choices: string[]) {}
  toJSON = () => this.choices[this.tries];
}

const ENDS_A_RANGE = /^(to|end|until|close)|(To|End|Until)/;

function guesses(name: string, known: string[]): string[] {
  const [date, time] = ENDS_A_RANGE.test(name) ? ['2027-01-08', '20:00'] : ['2027-01-07', '19:00'];
  const instant = `${date}T${time}:00+01:00`;
  return ['Some words here', date, time, instant, 'a@example.org', 'QQ==', '60', '1', ...known];
}

const takesId = (shape: Shape): boolean =>
  (shape.pattern !== undefined &&
    new RegExp(shape.pattern).test(SOME_ID) &&
    shape.pattern.includes('{12}')) ||
  [shape.items ?? [], shape.anyOf ?? [], Object.values(shape.properties ?? {})]
    .flat()
    .some(takesId);

function sketch(shape: Shape, name: string, known: string[]): unknown {
  if ('const' in shape) return shape.const;
  if (shape.enum) return shape.enum[0];
  if (shape.anyOf) {
    const branches = shape.anyOf.filter((branch) => branch.type !== 'null');
    const guessed = branches.find((branch) => branch.type === 'string');
    return sketch(branches.find(takesId) ?? guessed ?? branches[0] ?? {}, name, known);
  }
  switch (shape.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(shape.properties ?? {})
          .filter(([key, field]) => shape.required?.includes(key) || takesId(field))
          .map(([key, field]) => [key, sketch(field, key, known)]),
      );
    case 'array': {
      const items = shape.prefixItems ?? Array<Shape>(shape.minItems ?? 1).fill(shape.items ?? {});
      return items.map((item) => sketch(item, name, known));
    }
    case 'number':
    case 'integer':
      return (ENDS_A_RANGE.test(name) ? shape.maximum : undefined) ?? shape.minimum ?? 1;
    case 'boolean':
      return true;
    default:
      return takesId(shape) ? SOME_ID : new Guess(guesses(name, known));
  }
}

const shapeOf = (schema: Type) => schema.in.toJsonSchema({ fallback: ({ base }) => base }) as Shape;

const placesIn = ({ anyOf = [], properties = {}, prefixItems, items }: Shape): string[][] => [
  ...anyOf.flatMap(placesIn),
  ...[
    ...Object.entries(properties),
    ...Object.entries(prefixItems ?? (items ? [items] : [])),
  ].flatMap(([key, field]) => [[key], ...placesIn(field).map((place) => [key, ...place])]),
];

/** The path of every field that an input can have, optional and nested ones too. */
export const fieldsOf = (schema: Type) => placesIn(shapeOf(schema));

/** `known` are more strings to try, such as a federation number and a web address. */
export function sampleInput(schema: Type, known: string[], overrides: object = {}): object {
  const draft = { ...(sketch(shapeOf(schema), '', known) as object), ...overrides };

  for (;;) {
    const text = JSON.stringify(draft);
    const verdict = schema(JSON.parse(text));
    if (!(verdict instanceof type.errors)) return JSON.parse(text) as object;

    const refused = [...(verdict[0]?.path ?? [])].reduce<unknown>(
      (value, key) => (value as Record<PropertyKey, unknown> | undefined)?.[key],
      draft,
    );
    if (!(refused instanceof Guess) || ++refused.tries === refused.choices.length) {
      throw new Error(`No input could be made up, so give this route one: ${verdict.summary}`);
    }
  }
}
