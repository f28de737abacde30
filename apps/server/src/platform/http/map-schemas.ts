import {
  type AnyContractRouter,
  type AnySchema,
  ContractProcedure,
  isContractProcedure,
} from '@orpc/contract';
import type { Type } from 'arktype';

/** A copy of a contract, with every route's input or output schema replaced. */
export function mapSchemas<Router extends AnyContractRouter>(
  router: Router,
  key: 'inputSchema' | 'outputSchema',
  replace: (declared: Type | undefined) => AnySchema | undefined,
): Router {
  if (!isContractProcedure(router)) {
    const entries = Object.entries<AnyContractRouter>(router as Record<string, AnyContractRouter>);
    return Object.fromEntries(
      entries.map(([name, child]) => [name, mapSchemas(child, key, replace)]),
    ) as Router;
  }
  const definition = router['~orpc'];
  const schema = replace(definition[key] as Type | undefined);
  return new ContractProcedure({ ...definition, [key]: schema }) as Router;
}
