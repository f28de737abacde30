import type { AnyContractRouter } from '@orpc/contract';
import type { Type } from 'arktype';
import { mapSchemas } from './map-schemas';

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
export const declaredInputOnly = <Router extends AnyContractRouter>(router: Router): Router =>
  mapSchemas(router, 'inputSchema', (declared) => declared && withoutUndeclared(declared));
