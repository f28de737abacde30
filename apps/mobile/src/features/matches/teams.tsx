import type { Person } from '@clubmatch/contract/fields';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Column, Row } from '@/ui/layout';
import { Press } from '@/ui/press';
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
  const format = useFormat();
  const nameOf = useTeamName();
  const me = useMe();
  const side = (team: Person[]) => (
    <Column grow align="center" gap="xs">
      <Row gap="xs">
        {[...team]
          .sort((one, other) => Number(other.id === me.id) - Number(one.id === me.id))
          .map((person) => (
            <Press
              key={person.id}
              aria-label={format.name(person)}
              disabled={!person.name}
              onPress={() => router.push(`/member/${person.id}`)}
            >
              <Avatar person={person} />
            </Press>
          ))}
      </Row>
      <Text variant="label" center>
        {nameOf(team)}
      </Text>
    </Column>
  );
  return (
    <Row align="flex-start">
      {side(teams[0])}
      <Text variant="caption" style={{ paddingTop: 14 }}>
        {t('matches.versus')}
      </Text>
      {side(teams[1])}
    </Row>
  );
}
