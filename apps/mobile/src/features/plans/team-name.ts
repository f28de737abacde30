import type { Person } from '@clubmatch/contract/fields';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';

/** "You and Lotte": first names, with the member first. */
export function useTeamName() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  return (team: Person[], nameOf = format.firstName) => {
    const others = team.filter(({ id }) => id !== me.id).map(nameOf);
    return format.list(others.length < team.length ? [t('app.you'), ...others] : others);
  };
}
