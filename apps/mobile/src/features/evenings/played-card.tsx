import type { PlayedEvening } from '@clubmatch/contract/evenings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { openEvening } from './sign-up';

/** A whole evening as one entry of the Feed, which gives it its kudos button. */
export function PlayedCard({ evening, kudos }: { evening: PlayedEvening; kudos: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, sport, style, start, players, rounds, best } = evening;
  const about = [t(`sport.${sport}`), t(`evenings.styles.${style}`), format.relativeDay(start)];
  return (
    <Card gap="xs" testID="feed-evening" style={{ paddingBottom: space.sm }}>
      <ListRow
        prominent
        title={name}
        subtitle={about.join(' · ')}
        onPress={() => openEvening(id)}
      />
      {best.map(({ person, place }) => (
        <Row key={person.id} accessible>
          <Text variant="label" color="muted" style={{ minWidth: space.md }}>
            {place}
          </Text>
          <Avatar person={person} size={32} />
          <Text variant="label" grow>
            {format.name(person)}
          </Text>
        </Row>
      ))}
      <Row>
        <Text variant="caption" grow>
          {t('evenings.playedBy', { players, count: rounds })}
        </Text>
        {kudos}
      </Row>
    </Card>
  );
}
