import {
  type AnyContractRouter,
  type AnySchema,
  ContractProcedure,
  isContractProcedure,
} from '@orpc/contract';
import { type Type, type } from 'arktype';

/** As much of JSON Schema as says which keys a value may have. */
interface Shape {
  anyOf?: Shape[];
  items?: Shape | false;
  prefixItems?: Shape[];
  properties?: Record<string, Shape>;
  additionalProperties?: Shape;
}

const asItIs = (value: unknown) => value;

/** arktype can strip undeclared keys too, but that took a fifth of the server's time. */
function stripper(shapes: Shape[]): (value: unknown) => unknown {
  const branches = shapes.flatMap((shape) => shape.anyOf ?? shape);
  const items = branches.flatMap(({ prefixItems = [], items }) => prefixItems.concat(items || []));
  const properties = branches.flatMap((branch) => Object.entries(branch.properties ?? {}));
  const others = branches.flatMap((branch) => branch.additionalProperties ?? []);
  if (items.length + properties.length + others.length === 0) return asItIs;

  const shapesOf = (key: string) => branches.flatMap((branch) => branch.properties?.[key] ?? []);
  const fields = new Map(properties.map(([key]) => [key, stripper(shapesOf(key))]));
  const otherField = others.length > 0 ? stripper(others) : undefined;
  const item = stripper(items);
  return (value) => {
    if (typeof value !== 'object' || value === null) return value;
    if (Array.isArray(value)) return value.map(item);
    const kept: Record<string, unknown> = {};
    for (const [key, held] of Object.entries(value)) {
      const field = fields.get(key) ?? otherField;
      if (field) kept[key] = field(held);
    }
    return kept;
  };
}

export function stripping(declared: Type): AnySchema {
  const standard = declared['~standard'];
  const strip = stripper([declared.toJsonSchema({ fallback: ({ base }) => base }) as Shape]);
  const validate = (value: unknown) =>
    declared.allows(value) ? { value: strip(value) } : standard.validate(value);
  return { '~standard': { ...standard, validate } };
}

const Nothing = type('unknown').pipe(() => undefined);

/** oRPC would pass on whatever a handler returns. Only what the contract declares may leave. */
export function declaredOutputOnly<Router extends AnyContractRouter>(router: Router): Router {
  if (!isContractProcedure(router)) {
    const entries = Object.entries<AnyContractRouter>(router as Record<string, AnyContractRouter>);
    return Object.fromEntries(
      entries.map(([name, child]) => [name, declaredOutputOnly(child)]),
    ) as Router;
  }
  const definition = router['~orpc'];
  const declared = definition.outputSchema as Type | undefined;
  const outputSchema = declared ? stripping(declared) : Nothing;
  return new ContractProcedure({ ...definition, outputSchema }) as Router;
}
