import type { Person } from '@clubmatch/contract/fields';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';

/**
 * "You and Lotte": short names, with the member first. `among` are all who are shown with the team.
 * Somebody alone gets their whole name, since the next card may be about a namesake.
 */
export function useTeamName() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  return (team: Person[], among: Person[] = team) => {
    const others = team
      .filter(({ id }) => id !== me.id)
      .map(team.length === 1 ? format.name : format.namesAmong(among));
    return format.list(others.length < team.length ? [t('app.you'), ...others] : others);
  };
}
