import type { Contract } from '@clubmatch/contract';
import { routes } from '@clubmatch/contract/outline';
import type { InferContractRouterInputs, InferContractRouterOutputs } from '@orpc/contract';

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

export function accessOf(route: Route) {
  const [group = '', name = ''] = route.split('.');
  return routes[group]?.[name]?.['~orpc'].meta.access;
}
