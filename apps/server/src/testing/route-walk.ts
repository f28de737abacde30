/** The contract as a list, so that a test covers a route from the day it is added. */
import { contract } from '@clubmatch/contract';
import type { RouteMeta } from '@clubmatch/contract/route';
import { traverseContractProcedures } from '@orpc/server';
import type { Type } from 'arktype';
import { sampleInput } from './sample-input';
import type { Api } from './scenario';

interface Route {
  name: string;
  access: RouteMeta['access'];
  madeFrom: RouteMeta['madeFrom'];
  method: string;
  path: string;
  inputSchema?: Type;
}

export const routes: Route[] = [];
traverseContractProcedures({ router: contract, path: [] }, ({ contract: procedure, path }) => {
  const { meta, route, inputSchema } = procedure['~orpc'] as Pick<Route, 'inputSchema'> & {
    meta: RouteMeta;
    route: Pick<Route, 'method' | 'path'>;
  };
  routes.push({
    name: path.join('.'),
    access: meta.access,
    madeFrom: meta.madeFrom,
    ...route,
    inputSchema,
  });
});

/** For routes whose rules span several fields, which `sampleInput` cannot guess. */
const INPUTS: Record<string, object> = {
  'notifications.registerDevice': { device: { via: 'expo', token: 'ExponentPushToken[walk]' } },
};

/** An address in an input is `url`, the test's own server, in case a route goes there. */
export function sampleFor({ name, inputSchema }: Route, url: string, federationNo: string) {
  return inputSchema && sampleInput(inputSchema, [federationNo, `${url}/`], INPUTS[name]);
}

type Calls = Record<string, Record<string, (input: unknown) => Promise<unknown>>>;

/** A refusal is an answer too. */
export function ask(api: Api, { name }: Route, input: unknown) {
  const [group = '', route = ''] = name.split('.');
  return Promise.resolve((api as unknown as Calls)[group]?.[route]?.(input)).then(
    (body) => ({ code: 'ok', body }),
    ({ code, data }: { code: string; data: unknown }) => ({ code, body: data }),
  );
}
