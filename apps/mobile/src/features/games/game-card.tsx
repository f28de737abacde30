import type { Game } from '@clubmatch/contract/games';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { CourtBadge } from '../courts/court-badge';
import { useDisciplineLine } from '../plans/discipline-line';
import { EmptySeat } from './empty-seat';
import { JoinButtons } from './join-buttons';
import { useLevelRange } from './level-range';

export const isOn = ({ status }: Game) => status === 'open' || status === 'full';

export function GameCard({ game, linked }: { game: Game; linked?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const levels = useLevelRange(game);
  const about = [
    useDisciplineLine()(game),
    game.category && t(`games.category.${game.category}`),
    game.openToClub ? levels : t('games.invitedOnly'),
  ];
  return (
    <Card>
      <ListRow
        prominent
        title={format.span(game)}
        subtitle={about.filter(Boolean).join(' · ')}
        onPress={linked ? () => router.push(`/game/${game.id}`) : undefined}
      />
      {game.mine === 'invited' && (
        <Text>{t('games.invitesYou', { name: format.name(game.host) })}</Text>
      )}
      {linked &&
        game.asking.map((person) => (
          <Text key={person.id}>{t('games.asksToJoin', { name: format.name(person) })}</Text>
        ))}
      {game.note ? <Text>{`“${game.note}”`}</Text> : null}
      {isOn(game) && (
        <>
          <Row wrap gap="xs" justify="space-between">
            <Seats game={game} />
            {!game.scheduled && <CourtBadge inList={linked} free={game.freeCourts} />}
            {game.scheduled && game.freeSeats > 0 && (
              <Badge tone="accent" label={t('matches.needsSubstitute')} />
            )}
          </Row>
          <JoinButtons game={game} />
        </>
      )}
    </Card>
  );
}

function Seats({ game: { players, invited, freeSeats } }: { game: Game }) {
  const { t } = useTranslation();
  const format = useFormat();

  const label = [...players.map(format.name), t('games.freeSeats', { count: freeSeats })].join(
    ', ',
  );
  return (
    <Row gap="xs" accessible role="img" aria-label={label}>
      {players.map((person) => (
        <Avatar key={person.id} person={person} size={SEAT} />
      ))}
      {invited.map((person) => (
        <EmptySeat key={person.id} size={SEAT} invited={person} />
      ))}
      {Array.from({ length: freeSeats }, (_, seat) => (
        <EmptySeat key={seat} size={SEAT} />
      ))}
    </Row>
  );
}

const SEAT = 38;
