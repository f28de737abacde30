import type { EveningPage, EveningPlayer } from '@clubmatch/contract/evenings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { pageOpener } from '@/ui/faces';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ClubmatePicker } from '../clubmates/clubmate-picker';
import { PlayerSheet } from './player-choices';
import { useAddGuest, useAttend, useJoin } from './queries';
import { isThere } from './stages';
import { useNames } from './words';

const LISTS = ['signedUp', 'present', 'waiting', 'left'] as const;

export function Players({ evening }: { evening: EveningPage }) {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const [chosenId, choose] = useState<string>();
  const { players, actions, status } = evening;
  const chosen = players.find(({ person }) => person.id === chosenId);
  const manages = actions.includes('addPlayer');
  const listOf = (player: EveningPlayer) => (isThere(player.state) ? 'present' : player.state);

  return (
    <>
      {manages && (
        <Button
          variant="secondary"
          icon={UserPlus}
          label={t(status === 'open' ? 'evenings.addWalkIn' : 'evenings.signUpSomebody')}
          onPress={() => setAdding(true)}
        />
      )}
      {players.length === 0 && status !== 'cancelled' && (
        <Text color="muted">{t('evenings.nobodyYet')}</Text>
      )}
      {LISTS.map((list) => {
        const listed = players.filter((player) => listOf(player) === list);
        const title = list === 'signedUp' && status !== 'coming' ? 'notThere' : list;
        if (listed.length === 0) return null;
        return (
          <Section key={list} title={t(`evenings.lists.${title}`)} aside={String(listed.length)}>
            <RowGroup>
              {listed.map((player) => (
                <PlayerRow
                  key={player.person.id}
                  evening={evening}
                  player={player}
                  onManage={manages ? () => choose(player.person.id) : undefined}
                />
              ))}
            </RowGroup>
          </Section>
        );
      })}
      {adding && <AddPlayers evening={evening} onClose={() => setAdding(false)} />}
      {chosen && (
        <PlayerSheet evening={evening} player={chosen} onClose={() => choose(undefined)} />
      )}
    </>
  );
}

type RowProps = { evening: EveningPage; player: EveningPlayer; onManage?: () => void };

function PlayerRow({ evening, player, onManage }: RowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useNames(evening);
  const attend = useAttend();
  const { person, state, partnerId } = player;
  const mayCheckIn = onManage && evening.status === 'open' && !isThere(player.state);
  const notes = [
    ...(person.guest ? [t('evenings.guest')] : []),
    ...(state === 'resting' ? [t('evenings.restsNext')] : []),
    ...(partnerId ? [t('evenings.staysWith', { name: names.short(partnerId) })] : []),
  ];
  return (
    <Row>
      <ListRow
        style={{ flex: 1 }}
        leading={<Avatar person={person} size={36} />}
        title={format.name(person)}
        subtitle={notes.join(' · ')}
        trailing={mayCheckIn ? null : undefined}
        onPress={onManage ?? (person.guest ? undefined : pageOpener(person))}
      />
      {mayCheckIn && (
        <Chip
          label={t('evenings.checkInOther')}
          aria-label={`${t('evenings.checkInOther')}: ${format.name(person)}`}
          disabled={attend.blocked || attend.busy}
          onPress={() =>
            attend.attempt({ id: evening.id, memberId: person.id, attendance: 'present' })
          }
        />
      )}
    </Row>
  );
}

/** Before the night it signs a clubmate up. On the night it checks them, or a guest, in. */
function AddPlayers({ evening, onClose }: { evening: EveningPage; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [join, attend, addGuest] = [useJoin(), useAttend(), useAddGuest()];
  const { id, sport, players } = evening;
  const isOpen = evening.status === 'open';
  const added = (person: { name: string | null }) => () =>
    toast(t('evenings.added', { name: format.name(person) }));
  return (
    <ClubmatePicker
      title={t(isOpen ? 'evenings.addWalkIn' : 'evenings.signUpSomebody')}
      sport={sport}
      without={players
        .filter(({ state }) => !isOpen || isThere(state))
        .map(({ person }) => person.id)}
      onChoose={(person) =>
        isOpen
          ? attend.attempt({ id, memberId: person.id, attendance: 'present' }, added(person))
          : join.attempt({ id, memberId: person.id }, added(person))
      }
      onGuest={
        isOpen
          ? (guest) => addGuest.attempt({ id, entryId: newId(), guest }, added(guest))
          : undefined
      }
      onClose={onClose}
      footer={<Button label={t('app.done')} onPress={onClose} />}
    />
  );
}
