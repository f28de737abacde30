import type { Game } from '@clubmatch/contract/games';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row, useShare } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/theme';
import { CourtBadge } from '../courts/court-badge';
import { useDisciplineLine } from '../plans/discipline-line';
import { EmptySeat } from './empty-seat';
import { JoinButtons } from './join-buttons';
import { useLevelRange } from './level-range';

export const isOn = ({ status }: Game) => status === 'open' || status === 'full';

export function GameCard({ game, linked }: { game: Game; linked?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const share = useShare();
  const scale = useTextScale();
  const levels = useLevelRange(game);
  const about = [
    useDisciplineLine()(game),
    game.category && t(`games.category.${game.category}`),
    game.openToClub ? levels : t('games.invitedOnly'),
  ];
  // In a list, the usual case is one short button, which fits beside the seats.
  const compact = linked && isOn(game) && !game.mine && game.actions.includes('join');
  const state = game.scheduled ? (
    game.freeSeats > 0 && <Badge tone="accent" label={t('matches.needsSubstitute')} />
  ) : (
    <CourtBadge inList={linked} free={game.freeCourts} />
  );
  return (
    <Card>
      <Row wrap>
        <ListRow
          prominent
          title={format.span(game)}
          subtitle={about.filter(Boolean).join(' · ')}
          trailing={compact ? null : undefined}
          onPress={linked ? () => router.push(`/game/${game.id}`) : undefined}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: 190 * scale }}
        />
        {compact && state}
      </Row>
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
          <Row wrap gap="md" justify="space-between">
            <Seats game={game} />
            {compact ? (
              <Column gap="sm" style={share}>
                <JoinButtons game={game} />
              </Column>
            ) : (
              state
            )}
          </Row>
          {!compact && <JoinButtons game={game} />}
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
    <Row wrap gap="xs" accessible role="img" aria-label={label} style={{ flexShrink: 1 }}>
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
