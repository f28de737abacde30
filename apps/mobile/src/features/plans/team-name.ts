import type { Person } from '@clubmatch/contract/fields';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';

/** "You and Lotte": first names, with the member first. `among` are all who are shown with the team. */
export function useTeamName() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  return (team: Person[], among: Person[] = team) => {
    const others = team.filter(({ id }) => id !== me.id).map(format.namesAmong(among));
    return format.list(others.length < team.length ? [t('app.you'), ...others] : others);
  };
}
