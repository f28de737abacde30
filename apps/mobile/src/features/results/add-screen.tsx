import type { PlayedMatch } from '@clubmatch/contract/results';
import type { Score } from '@clubmatch/domain/scores';
import { type Format, formatsOf } from '@clubmatch/domain/sports';
import { teamsOf } from '@clubmatch/domain/teams';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/client/new-id';
import { type QueuedWrite, outbox } from '@/client/outbox';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { FormatChoice } from '../plans/fields';
import { AddPlayers, type Seated, seatsOf } from './add-players';
import { WhenFields, useWhen } from './add-when';
import { useAddResult, usePlayersOf, useUnsentAdditions } from './queries';
import { ScoreForm } from './score-form';
import { useResultWords } from './words';

/** With `unsent`, it changes an entry that waits in the outbox. */
export function AddResultScreen() {
  const params = useLocalSearchParams<{ unsent?: string }>();
  const waiting = useUnsentAdditions().find(({ id }) => id === params.unsent);
  // The form stays as it is if the entry is sent meanwhile.
  const [unsent, setUnsent] = useState(waiting);
  if (waiting && !unsent) setUnsent(waiting);
  return <AddForm key={unsent?.id} unsent={unsent} />;
}

function AddForm({ unsent }: { unsent: QueuedWrite<'results.add'> | undefined }) {
  const { t } = useTranslation();
  const me = useMe();
  const words = useResultWords();
  const { discipline } = useFormat();
  const adding = useAddResult();
  const earlier = unsent?.input;
  const when = useWhen(earlier);
  const usual = useSport();
  const [sport, setSport] = useState(earlier?.sport ?? usual.value);
  const [wanted, setFormat] = useState<Format>(
    earlier?.teams.a.length === 2 ? 'doubles' : 'singles',
  );
  const format = formatsOf(sport).includes(wanted) ? wanted : 'doubles';
  const {
    a: [, partner],
    b: [opponent, secondOpponent],
  } = usePlayersOf(earlier);
  const [chosen, setChosen] = useState<Seated>();
  const seated = chosen ?? {
    ...(partner && { partner, secondOpponent }),
    ...(opponent && { opponent }),
  };
  const [changing, setChanging] = useState(false);

  const seats = seatsOf[format];
  const others = seats.flatMap((seat) => {
    const person = seated[seat];
    return person ? { ...person, side: seat === 'partner' ? ('a' as const) : ('b' as const) } : [];
  });
  const isComplete = others.length === seats.length;
  const players = [
    { id: me.id, name: me.name, photoId: me.photoId, side: 'a' as const },
    ...others,
  ];
  const { date, time } = when;
  const match: PlayedMatch | undefined =
    isComplete && !changing
      ? { id: '', sport, format, start: `${date}T${time}`, players }
      : undefined;

  async function send(score: Score) {
    const reportId = newId();
    const entry = { reportId, sport, date, time, teams: teamsOf(players), score };
    const delivery = await adding.run(reportId, {
      ...entry,
      ...(unsent && { replaces: unsent.id }),
    });
    if (unsent) await outbox.discard(unsent.id);
    toast(words.afterSending(delivery));
    router.dismissTo('/agenda');
  }

  return (
    <ScoreForm
      title={t('results.add.title')}
      sport={sport}
      match={match}
      ownSide="a"
      earlier={earlier?.score}
      consequence={t('results.consequence.added')}
      action={adding}
      onSend={send}
    >
      {match ? (
        <>
          <Row>
            <Text variant="label" grow>
              {discipline(sport, format)}
            </Text>
            <Button
              variant="plain"
              label={t('results.add.changePlayers')}
              onPress={() => setChanging(true)}
            />
          </Row>
          <WhenFields {...when} />
        </>
      ) : (
        <>
          <Text color="muted">{t('results.add.intro')}</Text>
          <SportPicker options={usual.options} value={sport} onChange={setSport} />
          <FormatChoice sport={sport} value={format} onChange={setFormat} />
          <AddPlayers sport={sport} seats={seats} seated={seated} onChange={setChosen} />
          {isComplete && (
            <Button label={t('results.add.toScore')} onPress={() => setChanging(false)} />
          )}
        </>
      )}
    </ScoreForm>
  );
}
