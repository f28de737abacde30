import { contract, type Contract } from '@clubmatch/contract';
import type { RouteMeta } from '@clubmatch/contract/route';
import type { Schema, InferContractRouterInputs, InferContractRouterOutputs } from '@orpc/contract';

/** A route of the contract by name, such as `'members.me'`. */
export type Route = {
  [Group in keyof Contract]: `${Group}.${keyof Contract[Group] & string}`;
}[keyof Contract];

type At<Tree, R> = R extends `${infer Group extends keyof Tree & string}.${infer Name}`
  ? Tree[Group][Name & keyof Tree[Group]]
  : never;

export type Input<R extends Route> = At<InferContractRouterInputs<Contract>, R>;
export type Output<R extends Route> = At<InferContractRouterOutputs<Contract>, R>;

/** The input may be left out where the route takes none. */
export type InputArgs<R extends Route> =
  undefined extends Input<R> ? [input?: Input<R>] : [Input<R>];

type Procedure = { '~orpc': { meta: RouteMeta; outputSchema?: Schema<unknown, unknown> } };

const procedures = new Map(
  Object.entries(contract).flatMap(([group, routes]) =>
    Object.entries<Procedure>(routes).map(
      ([name, procedure]) => [`${group}.${name}`, procedure['~orpc']] as const,
    ),
  ),
);

export const accessOf = (route: Route) => procedures.get(route)?.meta.access;

/** False for data that an older version of the app saved in another shape. */
export async function isReplyOf(route: Route, data: unknown) {
  const result = await procedures.get(route)?.outputSchema?.['~standard'].validate(data);
  return result !== undefined && !result.issues;
}
