/**
 * The contract without its schemas, as plain data. The app's build works this file out beforehand
 * (`apps/mobile/metro.config.js`), so that the app can start and call any route without arktype.
 */
import { type ContractProcedure, minifyContractRouter, type Schema } from '@orpc/contract';
import type { Type } from 'arktype';
import { NIL, v5 } from 'uuid';
import { ServerFrame } from './frames';
import { contract } from './index';
import type { RouteMeta } from './route';

export { refusals } from './refusals';

type AnySchema = Schema<unknown, unknown>;
type Outlined = ContractProcedure<AnySchema, AnySchema, Record<never, never>, RouteMeta>;

/** Each route's method, path and meta, by group and name. */
export const routes = minifyContractRouter(contract) as Record<string, Record<string, Outlined>>;

const replies = Object.values(contract).flatMap((group) =>
  Object.entries<{ '~orpc': { outputSchema?: unknown } }>(group).map(([name, procedure]) => [
    name,
    (procedure['~orpc'].outputSchema as Type | undefined)?.expression,
  ]),
);

/**
 * Changes with the shape of any reply or frame. A server checks what it sends, so an app with the
 * same fingerprint need not check it again.
 */
export const fingerprint = v5(JSON.stringify([replies, ServerFrame.expression]), NIL);

/** The header in which a server names its fingerprint. A socket names it in its `ready` frame. */
export const FINGERPRINT_HEADER = 'clubmatch-contract';

/** The header in which a phone app names its version, such as 1.2.0. */
export const APP_VERSION_HEADER = 'clubmatch-app';

/** Marks a read that nobody is waiting for, which the server answers after the others. */
export const BACKGROUND_HEADER = 'clubmatch-background';
