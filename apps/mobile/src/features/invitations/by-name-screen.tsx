import { MAX_MOMENTS } from '@clubmatch/domain/challenges';
import { type Duration, durations } from '@clubmatch/domain/moments';
import { type Sport, formatsOf } from '@clubmatch/domain/sports';
import { useLocalSearchParams } from 'expo-router';
import MailX from 'lucide-react-native/icons/mail-x';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unshownFailures } from '@/client/action';
import { useClientId } from '@/client/client-id';
import { useFormat } from '@/i18n/format';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { useLeaveGuard } from '@/ui/leave-guard';
import { ListRow } from '@/ui/list-row';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SportPicker, useSport } from '@/ui/sport-picker';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { Checkbox } from '@/ui/toggles';
import { DurationChoice, NoteField } from '../plans/fields';
import { StartSheet } from '../plans/start-fields';
import { ListedNameField } from './name-field';
import { useInviteOptions, useInviteToChallenge, useInviteToGame } from './queries';
import { SentInvites } from './sent-invites';

type Draft = { minutes: Duration; starts: string[]; note: string };

const EMPTY: Draft = { minutes: 60, starts: [], note: '' };

/** Invites a listed clubmate who has not joined: to the game in the address, or else to singles. */
export function InviteByNameScreen() {
  const { t } = useTranslation();
  const { game: gameId } = useLocalSearchParams<{ game?: string }>();
  const isOff = useInviteOptions().data?.byName === false;
  const inView = useSport();
  const singles = inView.options.filter((one) => formatsOf(one).includes('singles'));
  const sport = singles.includes(inView.value) ? inView.value : singles[0];
  const [toGame, toChallenge] = [useInviteToGame(), useInviteToChallenge()];
  const clientId = useClientId();
  const [name, setName] = useState<string>();
  const [draft, setDraft] = useState(EMPTY);
  useLeaveGuard(draft.note !== '');

  function invite(id: string, name: string) {
    if (gameId || !sport) return toGame.run({ id, name, gameId: gameId ?? '' });
    const moments = draft.starts.map((start) => ({ start, minutes: draft.minutes }));
    return toChallenge.run({ id, name, sport, moments, note: draft.note });
  }
  const submit = () =>
    name &&
    clientId
      .send((id) => invite(id, name))
      .then(
        () => {
          toast(t('invitations.byName.sent', { name }));
          clientId.renew();
          setName(undefined);
          setDraft(EMPTY);
        },
        (error: unknown) => unshownFailures.emit(error),
      );

  const frame = {
    title: t('invitations.byName.title'),
    back: gameId ? `/game/${gameId}` : '/find',
  };
  if (isOff || (!gameId && !sport))
    return (
      <Screen {...frame}>
        <EmptyState
          icon={MailX}
          title={t(isOff ? 'refusals.inviting_off' : 'invitations.byName.gameFirst')}
        />
      </Screen>
    );
  return (
    <Screen
      {...frame}
      footer={
        <>
          <OfflineNote action={toGame} />
          <Button
            icon={Send}
            label={t('invitations.byName.send')}
            busy={toGame.busy || toChallenge.busy}
            disabled={toGame.blocked || !name || (!gameId && draft.starts.length === 0)}
            onPress={submit}
          />
        </>
      }
    >
      <SentInvites gameId={gameId ?? null} />
      <Text color="muted">
        {t(`invitations.byName.${gameId ? 'gameIntro' : 'challengeIntro'}`)}
      </Text>
      <ListedNameField key={clientId.id} value={name} onChange={setName} />
      {!gameId && sport && (
        <>
          <SportPicker options={singles} value={sport} onChange={inView.onChange} />
          <ChallengeFields sport={sport} draft={draft} onChange={setDraft} />
        </>
      )}
    </Screen>
  );
}

type FieldsProps = { sport: Sport; draft: Draft; onChange: (draft: Draft) => void };

function ChallengeFields({ sport, draft, onChange }: FieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [adding, setAdding] = useState(false);
  const { minutes, starts, note } = draft;
  const without = (start: string) => starts.filter((other) => other !== start);
  const addLabel = t('invitations.byName.addMoment');
  return (
    <>
      <DurationChoice
        among={durations}
        value={minutes}
        onChange={(value) => onChange({ ...draft, minutes: value })}
      />
      <Section
        title={t('challenges.moments')}
        aside={t('challenges.count', { count: starts.length, limit: MAX_MOMENTS })}
      >
        <RowGroup>
          {starts.map((start) => (
            <Checkbox
              key={start}
              label={format.day(start)}
              hint={format.range(start, minutes)}
              value
              onChange={() => onChange({ ...draft, starts: without(start) })}
            />
          ))}
          {starts.length < MAX_MOMENTS && (
            <ListRow icon={Plus} title={addLabel} trailing={null} onPress={() => setAdding(true)} />
          )}
        </RowGroup>
      </Section>
      <NoteField value={note} onChange={(value) => onChange({ ...draft, note: value })} />
      {adding && (
        <StartSheet
          title={addLabel}
          confirmLabel={t('challenges.add')}
          sport={sport}
          minutes={minutes}
          onClose={() => setAdding(false)}
          onPick={(start) => {
            onChange({ ...draft, starts: [...without(start), start].sort() });
            setAdding(false);
          }}
        />
      )}
    </>
  );
}
