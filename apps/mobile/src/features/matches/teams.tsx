import type { Person } from '@clubmatch/contract/fields';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** "You and Lotte": first names, with the member first. */
export function useTeamName() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  return (team: Person[]) => {
    const others = team.filter(({ id }) => id !== me.id).map(format.firstName);
    return format.list(others.length < team.length ? [t('app.you'), ...others] : others);
  };
}

export function Teams({ teams }: { teams: [Person[], Person[]] }) {
  const { t } = useTranslation();
  const nameOf = useTeamName();
  const me = useMe();
  const side = (team: Person[]) => (
    <Column grow align="center" gap="xs">
      <Row gap="xs">
        {[...team]
          .sort((one, other) => Number(other.id === me.id) - Number(one.id === me.id))
          .map((person) => <Avatar key={person.id} person={person} />)}
      </Row>
      <Text variant="label" center>{nameOf(team)}</Text>
    </Column>
  );
  return (
    <Row align="flex-start">
      {side(teams[0])}
      <Text variant="caption" style={{ paddingTop: 14 }}>{t('matches.versus')}</Text>
      {side(teams[1])}
    </Row>
  );
}
