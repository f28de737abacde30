import type { GroupSummary } from '@clubmatch/contract/groups';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useRhythm } from '../series/rhythm';

/** "Played 3× · sat out 1×" */
export function useTurnWords() {
  const { t } = useTranslation();
  return ({ played, sitOuts, headStart }: Record<'played' | 'sitOuts' | 'headStart', number>) =>
    t(headStart > 0 ? 'groups.turnsOfNewcomer' : 'groups.turns', { played, sitOuts, headStart });
}

/** "Padel doubles · Every Tuesday at 19:30" */
export function useGroupLine() {
  const format = useFormat();
  const rhythm = useRhythm();
  return (group: GroupSummary) =>
    `${format.discipline(group.sport, group.format)} · ${rhythm(group)}`;
}
