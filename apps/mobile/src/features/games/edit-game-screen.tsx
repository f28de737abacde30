import type { Game, GameEdits } from '@clubmatch/contract/games';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useLeaveGuard } from '@/ui/leave-guard';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Loaded } from '@/ui/states';
import { useEditGame, useGame } from './queries';
import { TermFields } from './term-fields';
import { TimeFields, useGameTime } from './time-fields';

export function EditGameScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGame(id);
  if (query.data?.actions.includes('edit')) return <EditForm game={query.data} />;
  return (
    <Screen title={t('games.edit')} back={`/game/${id}`}>
      <Loaded query={query}>{() => <Banner message={t('games.cannotEdit')} />}</Loaded>
    </Screen>
  );
}

/** The host's partner, if the teams were named. */
function partnerIn({ sides, host }: Game) {
  const team = [sides.a, sides.b].find((ids) => ids.includes(host.id));
  return team?.find((id) => id !== host.id);
}

function EditForm({ game }: { game: Game }) {
  const { t } = useTranslation();
  const format = useFormat();
  const edit = useEditGame();
  const { id, sport, host, players, invited } = game;
  const others = [...players, ...invited].filter((person) => person.id !== host.id);
  const members = others.flatMap((person) => (person.guest ? [] : person.id));
  const [changes, setChanges] = useState<Omit<GameEdits, 'id'>>({});
  const everybody = game.freeSeats === 0 ? members : [];
  const time = useGameTime({ sport, hasNamed: others.length > 0, everybody, game });
  const { start, minutes, choice } = time;
  const { partnerId = partnerIn(game), ...terms } = { ...game, ...changes };
  const moves =
    `${choice.date}T${choice.time}` !== game.start.slice(0, 16) || minutes !== game.minutes;
  useLeaveGuard(moves || Object.keys(changes).length > 0);

  const save = () =>
    edit.attempt({ id, ...changes, ...(moves && { start, minutes }) }, () =>
      router.dismissTo(`/game/${id}`),
    );

  return (
    <Screen
      title={t('games.edit')}
      back={`/game/${id}`}
      footer={
        <>
          {members.length > 0 && (moves || terms.rated !== game.rated) && (
            <Banner message={t('games.askedAgain')} />
          )}
          <OfflineNote action={edit} />
          <Button
            label={t('app.save')}
            busy={edit.busy}
            disabled={edit.blocked || (moves && !start)}
            onPress={save}
          />
        </>
      }
    >
      <TimeFields time={time} />
      {game.format === 'doubles' && others.length > 0 && (
        <Select
          label={t('matches.partner')}
          options={[
            { value: 'even', label: t('games.form.evenTeams') },
            ...others.map((person) => ({ value: person.id, label: format.name(person) })),
          ]}
          value={partnerId ?? 'even'}
          onChange={(chosen) =>
            setChanges({ ...changes, partnerId: chosen === 'even' ? null : chosen })
          }
        />
      )}
      <TermFields
        value={terms}
        onChange={(changed) => setChanges({ ...changes, ...changed })}
        openToClub={game.openToClub}
        hasGuest={others.some(({ guest }) => guest)}
      />
    </Screen>
  );
}
