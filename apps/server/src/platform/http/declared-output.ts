import type { AnyContractRouter, AnySchema } from '@orpc/contract';
import { type Type, type } from 'arktype';
import { mapSchemas } from './map-schemas';

/** The part of JSON Schema that says where a value has keys. */
interface Shape {
  anyOf?: Shape[];
  properties?: Record<string, Shape>;
  additionalProperties?: Shape;
  items?: Shape;
  prefixItems?: Shape[];
  type?: string;
  const?: unknown;
  enum?: unknown[];
  required?: string[];
}

/** The objects of a union differ in the keys that they require, or in the words that those hold. */
function isBranchOf(value: object, { type, required = [], properties }: Shape): boolean {
  if (type !== (Array.isArray(value) ? 'array' : 'object')) return false;
  return required.every((key) => {
    const held = (value as Record<string, unknown>)[key];
    const { const: only = held, enum: words = [only] } = properties?.[key] ?? {};
    return held !== undefined && words.includes(held);
  });
}

/** A copy of a valid value, with the declared keys only. */
function declaredPart(value: unknown, shape: Shape = {}): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const { anyOf, properties, additionalProperties, prefixItems, items } = shape;
  if (anyOf)
    return declaredPart(
      value,
      anyOf.find((branch) => isBranchOf(value, branch)),
    );
  if (Array.isArray(value))
    return value.map((item, place) => declaredPart(item, prefixItems?.[place] ?? items));

  const copy: Record<string, unknown> = {};
  for (const key in additionalProperties ? value : properties) {
    const held = (value as Record<string, unknown>)[key];
    if (held !== undefined)
      copy[key] = declaredPart(held, properties?.[key] ?? additionalProperties);
  }
  return copy;
}

/**
 * Checks a reply, and copies what is declared of it. arktype's own `onDeepUndeclaredKey` is several
 * times slower, and a compiled serializer makes each route's first reply wait for its compilation.
 */
export function stripping(declared: Type): AnySchema {
  const standard = declared['~standard'];
  let shape: Shape | undefined;
  function validate(value: unknown) {
    if (!declared.allows(value)) return standard.validate(value);
    shape ??= declared.toJsonSchema({ fallback: ({ base }) => base }) as Shape;
    return { value: declaredPart(value, shape) };
  }
  return { '~standard': { ...standard, validate } };
}

const Nothing = type('unknown').pipe(() => undefined);

/** oRPC would pass on whatever a handler returns. Only what the contract declares may leave. */
export const declaredOutputOnly = <Router extends AnyContractRouter>(router: Router): Router =>
  mapSchemas(router, 'outputSchema', (declared) => (declared ? stripping(declared) : Nothing));
