import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Output } from '@/client/routes';
import { useFormat } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { RowGroup } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { PlanScreen } from '../plans/plan-screen';
import { MoveDateSheet } from '../series/move-date-sheet';
import { answerLooks } from './answers';
import { DateCard } from './date-card';
import { useGroupDate, useMoveDate, useSetSkipped } from './queries';
import { useTurnWords } from './words';

type Props = { date: Output<'groups.date'> };

export function DateScreen() {
  const { t } = useTranslation();
  const query = useGroupDate(useLocalSearchParams<{ id: string }>().id);
  return (
    <PlanScreen
      title={query.data?.group.name ?? t('groups.group')}
      query={query}
      status={undefined}
    >
      {(date) => (
        <>
          <DateCard date={date} />
          {date.status !== 'off' && <Turns date={date} />}
          <Actions date={date} />
        </>
      )}
    </PlanScreen>
  );
}

/** The order in which places are given, so that anybody can see why somebody sits out. */
function Turns({ date: { turns, answers } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const turnWords = useTurnWords();
  const substitutes = answers.filter(({ id }) => !turns.some((turn) => turn.id === id));
  const regulars = turns.flatMap(({ id }) => answers.find((each) => each.id === id) ?? []);
  return (
    <Section title={t('groups.whoseTurn')}>
      <Text variant="caption">{t('groups.turnRule')}</Text>
      <RowGroup>
        {[...regulars, ...substitutes].map(({ answer, ...person }) => {
          const turn = turns.find(({ id }) => id === person.id);
          return (
            <ListRow
              key={person.id}
              title={format.name(person)}
              subtitle={turn ? turnWords(turn) : t('groups.substitute')}
              trailing={
                <Badge tone={answerLooks[answer].tone} label={t(`groups.answer.${answer}`)} />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

function Actions({ date: { id, start, actions, group } }: Props) {
  const { t } = useTranslation();
  const [skipping, move] = [useSetSkipped(), useMoveDate()];
  const [moving, setMoving] = useState(false);

  async function skip() {
    const words = { title: t('groups.skipTitle'), confirmLabel: t('groups.skip') };
    if (await confirm({ ...words, cancelLabel: t('groups.keep'), danger: true }))
      await skipping.attempt({ id, skipped: true });
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Users}
          title={t('groups.toGroup')}
          onPress={() => router.navigate(`/group/${group.id}`)}
        />
        {actions.includes('move') && (
          <ListRow
            icon={CalendarClock}
            title={t('series.move')}
            disabled={move.blocked}
            onPress={() => setMoving(true)}
          />
        )}
        {actions.includes('skip') && (
          <ListRow
            danger
            icon={CalendarX}
            title={t('groups.skip')}
            disabled={skipping.blocked}
            onPress={skip}
          />
        )}
        {actions.includes('restore') && (
          <ListRow
            icon={CalendarCheck}
            title={t('groups.restore')}
            disabled={skipping.blocked}
            onPress={() => skipping.attempt({ id, skipped: false })}
          />
        )}
      </RowGroup>
      {moving && (
        <MoveDateSheet
          start={start}
          action={move}
          onMove={(to) => move.run({ id, ...to })}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
