/**
 * Checks what was made under another version of the contract: by an older or newer server, or
 * saved by an older app. Building the schemas is slow, so this is only reached through `loadChecks`.
 */
import { contract } from '@clubmatch/contract';
import { ServerFrame } from '@clubmatch/contract/frames';
import { type, type Type } from 'arktype';
import { OtherVersion } from './failure';
import { knownPart } from './known-part';
import type { Route } from './routes';

type Groups = Record<string, Record<string, { '~orpc': { outputSchema?: unknown } }>>;

/** The reply as this version of the app can use it. It throws if there is no such thing. */
export function checkedReply(route: Route, reply: unknown): unknown {
  const [group = '', name = ''] = route.split('.');
  const procedure = (contract as Groups)[group]?.[name];
  if (!procedure) throw new Error(`There is no route ${route}`);
  const schema = procedure['~orpc'].outputSchema as Type | undefined;
  const checked = schema ? knownPart(schema, reply) : reply;
  if (checked instanceof type.errors)
    throw new OtherVersion(`The reply of ${route} does not match the contract: ${checked.summary}`);
  return checked;
}

/** A newer server may send frames that this version does not know. */
export const isKnownFrame = (frame: unknown) => ServerFrame.allows(frame);
