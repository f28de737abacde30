import { MAX_MOMENTS, MAX_NOTE, bestMoments } from '@clubmatch/domain/challenges';
import { type Duration, durations } from '@clubmatch/domain/moments';
import type { Sport } from '@clubmatch/domain/sports';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { useFormat } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { OfflineNote } from '@/ui/offline-banner';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { LevelBadge } from '../find/candidate-card';
import { useSharedMoments } from '../find/queries';
import { askPermissionOnce } from '../notifications/permission';
import { MomentChoice } from './moment-choice';
import { useSendChallenge } from './queries';

export function ComposeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useMe();
  const { sport, opponent } = useLocalSearchParams<{ sport: Sport; opponent: string }>();
  const query = useSharedMoments(opponent, sport);
  const send = useSendChallenge();
  const [id] = useState(randomUUID);
  const [note, setNote] = useState('');
  const [choice, setChoice] = useState<{ minutes: Duration; starts?: string[] }>();

  const windowsFor = (length: Duration) =>
    query.data?.choices.find((each) => each.minutes === length)?.windows ?? [];
  // An hour and a half is the usual game, unless that would cost the free court.
  const minutes =
    choice?.minutes ??
    (windowsFor(90)
      .flat()
      .some(({ freeCourts }) => freeCourts !== 0)
      ? 90
      : 60);
  const offered = windowsFor(minutes).flat();
  const chosen = choice?.starts
    ? offered.filter(({ start }) => choice.starts?.includes(start))
    : bestMoments(offered);
  const starts = chosen.map(({ start }) => start);

  function submit() {
    void askPermissionOnce();
    const moments = starts.map((start) => ({ start, minutes }));
    return send.attempt({ id, sport, opponentId: opponent, moments, note }, () => {
      toast(t('challenges.sent'));
      router.dismissTo('/agenda');
    });
  }

  return (
    <Screen
      title={
        query.data
          ? t('challenges.compose', { name: format.firstName(query.data.member) })
          : t('challenges.title')
      }
      back="/find"
      footer={
        <>
          <OfflineNote action={send} />
          <Button
            icon={Send}
            label={t('challenges.send')}
            busy={send.busy}
            disabled={send.blocked || starts.length === 0}
            onPress={submit}
          />
        </>
      }
    >
      <Loaded query={query}>
        {({ member, levelDifference }) => (
          <>
            <Card brand>
              <Row>
                <Avatar person={me} />
                <Column grow align="center" gap="xs">
                  <Text variant="heading">{format.game(sport, 'singles')}</Text>
                  <LevelBadge difference={levelDifference} />
                </Column>
                <Avatar person={member} />
              </Row>
            </Card>
            <Segmented
              label={t('challenges.duration')}
              options={durations.map((value) => ({ value, label: format.minutes(value) }))}
              value={minutes}
              onChange={(length) => setChoice({ minutes: length })}
            />
            {offered.length === 0 ? (
              <EmptyState icon={Clock} title={t('challenges.noMoments')} />
            ) : (
              <Section
                title={t('challenges.picked')}
                aside={t('challenges.count', { count: starts.length, limit: MAX_MOMENTS })}
              >
                <MomentChoice
                  windows={windowsFor(minutes)}
                  minutes={minutes}
                  value={starts}
                  onChange={(picked) => setChoice({ minutes, starts: picked })}
                />
              </Section>
            )}
            <TextField
              multiline
              label={t('challenges.note')}
              maxLength={MAX_NOTE}
              value={note}
              onChangeText={setNote}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
