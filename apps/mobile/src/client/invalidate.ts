import { reloadShown } from './reload';

/** Use `reloadShown`. */
export const invalidate = (_topics: readonly string[]) => reloadShown();
