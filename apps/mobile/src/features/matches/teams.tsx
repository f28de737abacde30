import type { Person } from '@clubmatch/contract/fields';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { FaceLinks } from '@/ui/faces';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { FIXED_TEXT_SCALE, useIsCramped } from '@/ui/theme';
import { useTeamName } from '../plans/team-name';

export function Teams({ teams }: { teams: [Person[], Person[]] }) {
  const { t } = useTranslation();
  const nameOf = useTeamName();
  const me = useMe();
  const stacked = useIsCramped();
  const meFirst = (one: Person, other: Person) =>
    Number(other.id === me.id) - Number(one.id === me.id);
  const side = (team: Person[]) => (
    <Column grow={!stacked} align="center" gap="xs">
      <FaceLinks players={[...team].sort(meFirst)} />
      <Text variant="label" center style={{ maxWidth: '100%' }}>
        {nameOf(team, teams.flat())}
      </Text>
    </Column>
  );
  const Sides = stacked ? Column : Row;
  return (
    <Sides align={stacked ? 'center' : 'flex-start'} gap="xs">
      {side(teams[0])}
      <Text
        variant="caption"
        maxFontSizeMultiplier={FIXED_TEXT_SCALE}
        style={!stacked && { paddingTop: 13 }}
      >
        {t('matches.versus')}
      </Text>
      {side(teams[1])}
    </Sides>
  );
}
