/** What a member may do with a plan. Its reply lists the open actions, and its routes require them. */
import type { RefusalCode } from '@clubmatch/contract/refusals';
import { Refusal } from './refusal';

/** For each action, the refusal that it would meet. An action without one is open. */
export type Refusals<Action extends string> = Record<Action, RefusalCode | false>;

export const openActions = <Action extends string>(refusals: Refusals<Action>) =>
  (Object.keys(refusals) as Action[]).filter((action) => !refusals[action]);

export function requireOpen<Action extends string>(refusals: Refusals<Action>, action: Action) {
  const code: RefusalCode | false = refusals[action];
  if (code) throw new Refusal(code);
}
