import type { Person } from '@clubmatch/contract/fields';
import type { Game } from '@clubmatch/contract/games';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button, ButtonRow, IconButton } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { pageOpener } from '@/ui/faces';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { PickPlayerRow } from '../clubmates/pick-player-row';
import { isOn } from './game-card';
import { useInvite, useRemovePlayer } from './queries';

export function GamePlayers({ game }: { game: Game }) {
  const { t } = useTranslation();
  const { players, status, waiting, actions } = game;
  const invited = isOn(game) ? game.invited : [];
  const sideOf = ({ id }: Person) =>
    (['a', 'b'] as const).find((side) => game.sides[side].includes(id));
  const bySide = (one: Person, other: Person) =>
    (sideOf(one) ?? 'c').localeCompare(sideOf(other) ?? 'c');
  // The match says who plays with whom once there is one.
  const showsTeams = game.format === 'doubles' && !game.scheduled;
  if (players.length === 0) return null;
  return (
    <Section
      title={t('games.players')}
      aside={waiting > 0 ? t('games.waiting', { count: waiting }) : undefined}
    >
      <RowGroup>
        {[...players, ...invited].sort(bySide).map((person) => (
          <PlayerRow
            key={person.id}
            game={game}
            person={person}
            side={showsTeams ? sideOf(person) : undefined}
          />
        ))}
        {actions.includes('invite') && <InviteRow game={game} />}
      </RowGroup>
      {status === 'open' && (
        <Text variant="caption">
          {t(game.openToClub ? 'games.howItFills' : 'games.nobodyElse')}
        </Text>
      )}
    </Section>
  );
}

function PlayerRow({ game, person, side }: { game: Game; person: Person; side?: 'a' | 'b' }) {
  const { t } = useTranslation();
  const name = useFormat().name(person);
  const remove = useRemovePlayer();
  const seat = person.guest ? 'guest' : game.players.includes(person) ? 'in' : 'invited';

  async function askToRemove() {
    const words = { title: t('games.removeTitle', { name }), confirmLabel: t('games.remove') };
    if (await confirm({ ...words, danger: true }))
      await remove.attempt({ id: game.id, memberId: person.id });
  }
  return (
    <Row gap="none">
      <Column grow>
        <ListRow
          leading={<Avatar person={person} size={36} />}
          title={name}
          subtitle={side && t(`games.team.${side}`)}
          trailing={
            <Badge tone={seat === 'invited' ? 'neutral' : 'good'} label={t(`games.seat.${seat}`)} />
          }
          onPress={pageOpener(person)}
        />
      </Column>
      {game.removable.includes(person.id) && (
        <IconButton
          icon={X}
          label={t('games.removeName', { name })}
          disabled={remove.blocked}
          onPress={askToRemove}
        />
      )}
    </Row>
  );
}

function InviteRow({ game: { id, sport, players, invited, scheduled } }: { game: Game }) {
  const { t } = useTranslation();
  const invite = useInvite();
  return (
    <PickPlayerRow
      title={t(scheduled ? 'matches.nameSubstitute' : 'games.invite')}
      sport={sport}
      without={[...players, ...invited]}
      disabled={invite.blocked || invite.busy}
      onPick={(player) => invite.attempt({ id, invitationId: newId(), player })}
    />
  );
}

/** Those outside the level range who asked to join, for whoever can let them in. */
export function JoinRequests({ game: { id, asking, actions } }: { game: Game }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [invite, remove] = [useInvite(), useRemovePlayer()];
  const disabled = invite.blocked || invite.busy || remove.busy;
  return asking.map((person) => (
    <Card key={person.id}>
      <ListRow
        leading={<Avatar person={person} size={36} />}
        title={t('games.asksToJoin', { name: format.name(person) })}
        subtitle={t('games.asksHint')}
        onPress={pageOpener(person)}
      />
      <ButtonRow>
        <Button
          grow
          variant="secondary"
          label={t('games.turnDown')}
          disabled={disabled}
          onPress={() => remove.attempt({ id, memberId: person.id })}
        />
        {actions.includes('invite') && (
          <Button
            grow
            label={t('games.letIn')}
            disabled={disabled}
            onPress={() => invite.attempt({ id, player: { memberId: person.id } })}
          />
        )}
      </ButtonRow>
    </Card>
  ));
}
