import { type AnyContractRouter, ContractProcedure, isContractProcedure } from '@orpc/contract';
import type { Type } from 'arktype';

/** The schema is derived when its route is first called, which keeps the server's start quick. */
function withoutUndeclared(declared: Type) {
  let strict: Type | undefined;
  const validate = (value: unknown) =>
    (strict ??= declared.onDeepUndeclaredKey('delete'))['~standard'].validate(value);
  return { '~standard': { ...declared['~standard'], validate } };
}

/**
 * arktype passes on the keys that a schema does not declare. Removing them here means that a handler
 * can spread its input into a scope or a row, and get no more than the input's type says.
 */
export function declaredInputOnly<Router extends AnyContractRouter>(router: Router): Router {
  if (!isContractProcedure(router)) {
    const entries = Object.entries<AnyContractRouter>(router as Record<string, AnyContractRouter>);
    return Object.fromEntries(
      entries.map(([name, child]) => [name, declaredInputOnly(child)]),
    ) as Router;
  }
  const definition = router['~orpc'];
  const declared = definition.inputSchema as Type | undefined;
  const inputSchema = declared && withoutUndeclared(declared);
  return new ContractProcedure({ ...definition, inputSchema }) as Router;
}
