import {
  type AnyContractRouter,
  type AnySchema,
  ContractProcedure,
  isContractProcedure,
} from '@orpc/contract';
import { type Type, type } from 'arktype';
import serializerFor, { type Schema } from 'fast-json-stringify';

/**
 * Checks a reply, and copies it with Fastify's serializer, which writes declared keys only.
 * arktype's own `onDeepUndeclaredKey` takes about four times as long.
 */
export function stripping(declared: Type): AnySchema {
  const standard = declared['~standard'];
  let serialize: ((value: unknown) => string) | undefined;
  function validate(value: unknown) {
    if (!declared.allows(value)) return standard.validate(value);
    serialize ??= serializerFor(
      declared.toJsonSchema({ target: 'draft-07', fallback: ({ base }) => base }) as Schema,
    );
    return { value: JSON.parse(serialize(value)) as unknown };
  }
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
