import type { Person } from '@clubmatch/contract/fields';
import { rangeAround } from '@clubmatch/domain/games';
import { type Format, type Sport, formatsOf } from '@clubmatch/domain/sports';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { useLeaveGuard } from '@/ui/leave-guard';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { Switch } from '@/ui/toggles';
import { useClubmate } from '../clubmates/queries';
import { askPermissionOnce } from '../notifications/permission';
import { FormatChoice } from '../plans/fields';
import { useNewPlan } from '../plans/new-plan';
import { type Lineup, lineupFor, memberIdsIn, namedIn, sidesIn } from './lineup';
import { useCreateGame, useGames } from './queries';
import { SeatFields } from './seat-fields';
import { TermFields, type Terms } from './term-fields';
import { TimeFields, useGameTime } from './time-fields';

/** `with` is a clubmate who has a seat from the start. */
type Params = { sport?: string; format?: string; with?: string };

/** What the link asks for, as far as the member plays that. */
function useSportAndFormat(asked: Params) {
  const { options, value: usual } = useSport();
  const [chosen, choose] = useState(asked);
  const sport = options.find((each) => each === chosen.sport) ?? usual;
  const format = formatsOf(sport).find((each) => each === chosen.format) ?? 'doubles';
  return {
    sports: options,
    sport,
    format,
    setSport: (value: Sport) => choose({ sport: value, format }),
    setFormat: (value: Format) => choose({ sport, format: value }),
  };
}

const startingWith = (member: Person | undefined): Lineup => [member && { member }];

export function NewGameScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<Params>();
  const { sports, sport, format, setSport, setFormat } = useSportAndFormat(params);
  const create = useCreateGame();
  const plan = useNewPlan('game');
  const ownLevel = useGames(sport, format).data?.ownLevel;
  const first = useClubmate(params.with).data?.member;
  const [seats, setSeats] = useState<Lineup>();
  const [evenTeams, setEvenTeams] = useState(false);
  const [emptySeats, setEmptySeats] = useState<'club' | 'invited'>('club');
  const [changes, setChanges] = useState<Partial<Terms>>({});

  const lineup = lineupFor(format, seats ?? startingWith(first));
  const [hasNamed, allNamed] = [lineup.some(Boolean), lineup.every(Boolean)];
  const openToClub = !hasNamed || (!allNamed && emptySeats === 'club');
  const terms = {
    ...rangeAround(ownLevel ?? 3),
    category: null,
    rated: true,
    note: '',
    ...changes,
  };
  const time = useGameTime({ sport, hasNamed, everybody: allNamed ? memberIdsIn(lineup) : [] });
  const { start, minutes } = time;
  useLeaveGuard(terms.note !== '' || Boolean(seats?.some(Boolean)));

  function submit() {
    if (!start) return;
    void askPermissionOnce();
    const named = namedIn(lineup, evenTeams ? undefined : sidesIn(format));
    const category = openToClub ? terms.category : null;
    const game = { sport, format, start, minutes, ...terms, category, openToClub, named };
    return plan.attempt(
      (id) => create.run({ ...game, id }),
      () => router.replace(`/game/${plan.id}`),
    );
  }

  const sendsInvitations = memberIdsIn(lineup).length > 0;
  return (
    <Screen
      title={t('games.open')}
      back="/find"
      footer={
        <>
          <OfflineNote action={create} />
          <Button
            label={t(
              sendsInvitations
                ? 'games.form.send'
                : openToClub
                  ? 'games.create'
                  : 'games.form.plan',
            )}
            busy={create.busy}
            disabled={create.blocked || !start}
            onPress={submit}
          />
        </>
      }
    >
      <SportPicker options={sports} value={sport} onChange={setSport} />
      <FormatChoice sport={sport} value={format} onChange={setFormat} />
      <Field label={t('games.players')} hint={hasNamed ? undefined : t('games.form.tapASeat')}>
        <SeatFields sport={sport} format={format} value={lineup} onChange={setSeats} />
      </Field>
      {hasNamed && format === 'doubles' && (
        <Switch
          label={t('games.form.evenTeams')}
          hint={t('games.form.evenTeamsHint')}
          value={evenTeams}
          onChange={setEvenTeams}
        />
      )}
      {hasNamed && !allNamed && (
        <Field
          label={t('games.form.emptySeats')}
          hint={t(openToClub ? 'games.howItFills' : 'games.nobodyElse')}
        >
          <Segmented
            label={t('games.form.emptySeats')}
            options={(['club', 'invited'] as const).map((value) => ({
              value,
              label: t(`games.form.${value}`),
            }))}
            value={emptySeats}
            onChange={setEmptySeats}
          />
        </Field>
      )}
      <TimeFields time={time} />
      <TermFields
        value={terms}
        onChange={(changed) => setChanges({ ...changes, ...changed })}
        openToClub={openToClub}
        hasGuest={lineup.some((seat) => seat?.guest)}
      />
    </Screen>
  );
}
