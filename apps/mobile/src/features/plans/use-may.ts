import type { Match, MatchAction } from '@clubmatch/contract/matches';
import { useNow } from '@/client/club-clock';

/** Whether the server offers an action at this moment, also for a reply that was saved days ago. */
export function useMay({ actions, laterActions }: Match): (action: MatchAction) => boolean {
  const now = useNow();
  const open =
    laterActions.filter(({ from }) => Date.parse(from) <= now).at(-1)?.actions ?? actions;
  return (action) => open.includes(action);
}
