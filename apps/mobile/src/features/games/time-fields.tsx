import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import { MINUTE, daysBetween } from '@clubmatch/domain/dates';
import { type GameDuration, gameDurations } from '@clubmatch/domain/moments';
import type { Sport } from '@clubmatch/domain/sports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/client/club-clock';
import { useFormat } from '@/i18n/format';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { DurationChoice } from '../plans/fields';
import { useStarts } from '../plans/queries';
import { StartFields, useStartChoice } from '../plans/start-fields';
import { useTogether } from './queries';

type Wish = {
  sport: Sport;
  /** With a named player, a game can start right now. */
  hasNamed: boolean;
  /** The other members, once every seat has a name. */
  everybody?: string[];
  /** The game that is being edited. */
  game?: { id: string; start: string; minutes: number };
};

export function useGameTime({ sport, hasNamed, everybody = [], game }: Wish) {
  const format = useFormat();
  const now = useNow();
  const today = format.today();
  const [minutes, setMinutes] = useState((game?.minutes ?? 90) as GameDuration);
  const wanted = { sport, minutes, gameId: game?.id, rightNow: hasNamed };
  const choice = useStartChoice({ ...wanted, initial: game?.start });

  const from = daysBetween(today, choice.date) < MAX_DAYS_AHEAD ? today : choice.date;
  const together = useTogether(
    everybody.length > 0 ? { sport, minutes, from, memberIds: everybody } : null,
  );
  const suitsAll = together.data?.items.map(({ start }) => start);
  const firstToday = useStarts(today, wanted).data?.items[0]?.start;
  const rightNow =
    hasNamed && firstToday && Date.parse(firstToday) <= now + MINUTE ? firstToday : undefined;

  // Until the host names a time, the day's best for everybody is the likeliest.
  const suiting = !choice.isNamed && choice.starts.find(({ start }) => suitsAll?.includes(start));
  const shown = suiting ? { ...choice, chosen: suiting, time: format.time(suiting.start) } : choice;
  return { minutes, setMinutes, choice: shown, suitsAll, rightNow, start: shown.chosen?.start };
}

export function TimeFields({ time }: { time: ReturnType<typeof useGameTime> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { choice, suitsAll, rightNow } = time;
  const shortcut = (start: string, label: string) => (
    <Chip
      key={start}
      label={label}
      selected={start === time.start}
      onPress={() => {
        choice.setDate(start.slice(0, 10));
        choice.setTime(format.time(start));
      }}
    />
  );
  return (
    <>
      {suitsAll && (
        <Field
          label={t('games.form.suitsAll')}
          hint={suitsAll.length === 0 ? t('games.form.suitsNobody') : undefined}
        >
          <Row wrap style={{ rowGap: 0 }}>
            {suitsAll.map((start) => shortcut(start, format.moment(start)))}
          </Row>
        </Field>
      )}
      {rightNow && <Row>{shortcut(rightNow, t('games.form.rightNow'))}</Row>}
      <StartFields choice={choice} />
      <DurationChoice among={gameDurations} value={time.minutes} onChange={time.setMinutes} />
    </>
  );
}
