import { durations } from '@clubmatch/domain/moments';
import { router, useLocalSearchParams } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useLeaveGuard } from '@/ui/leave-guard';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { DurationChoice, JustForFun, NoteField } from '../plans/fields';
import { useNewPlan } from '../plans/new-plan';
import { useTeamName } from '../plans/team-name';
import { askPermissionOnce } from '../notifications/permission';
import { Stakes } from '../ratings/stakes';
import { MomentChoice } from './moment-choice';
import type { ComposeParams } from './open-compose';
import { usePicks } from './picks';
import { useCounter, usePendingWith, useSendChallenge, useSharedMoments } from './queries';

export function ComposeScreen() {
  const { t } = useTranslation();
  const nameOf = useTeamName();
  const {
    sport,
    format,
    opponent: opponentId,
    answering,
    first,
    last,
  } = useLocalSearchParams<ComposeParams>();
  const query = useSharedMoments(opponentId, sport, format);
  const other = usePendingWith(sport)(opponentId);
  const picks = usePicks(query.data?.choices, { first, last }, other?.theirMoments);
  const [send, counter] = [useSendChallenge(), useCounter()];
  const plan = useNewPlan('challenge');
  const [note, setNote] = useState('');
  const [rated, setRated] = useState(true);
  const pending = answering || other?.id === plan.id ? undefined : other;
  useLeaveGuard(note !== '');

  function submit() {
    void askPermissionOnce();
    const moments = picks.starts.map((start) => ({ start, minutes: picks.minutes }));
    const done = () => {
      toast(t(answering ? 'challenges.countered' : 'challenges.sent'));
      router.dismissTo('/agenda');
    };
    return answering
      ? counter.attempt({ id: answering, moments }, done)
      : plan.attempt(
          (id) => send.run({ id, sport, format, opponentId, moments, note, rated }),
          done,
        );
  }

  const name = query.data && nameOf(query.data.players);
  return (
    <Screen
      title={
        answering
          ? t('challenges.otherTimes')
          : name
            ? t('challenges.compose', { name })
            : t('challenges.title')
      }
      back="/find"
      footer={
        pending ? (
          <>
            <Banner message={t('challenges.refusals.already_challenged')} />
            <Button
              label={t('challenges.open')}
              onPress={() => router.replace(`/challenge/${pending.id}`)}
            />
          </>
        ) : (
          <>
            <OfflineNote action={send} />
            <Button
              icon={Send}
              label={t(answering ? 'challenges.sendOtherTimes' : 'challenges.send')}
              busy={send.busy || counter.busy}
              disabled={send.blocked || !picks.canSend}
              onPress={submit}
            />
          </>
        )
      }
    >
      <Loaded query={query}>
        {({ ownPlayers, players }) => (
          <>
            {(answering ? other?.rated !== false : rated) && (
              <Stakes
                sport={sport}
                format={format}
                opponentId={opponentId}
                own={ownPlayers}
                other={players}
              />
            )}
            <DurationChoice among={durations} value={picks.minutes} onChange={picks.setMinutes} />
            <MomentChoice sport={sport} picks={picks} />
            {!answering && <JustForFun rated={rated} onChange={setRated} />}
            {!answering && <NoteField value={note} onChange={setNote} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
