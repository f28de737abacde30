import { MAX_DAYS_AHEAD } from '@clubmatch/domain/challenges';
import { addDays } from '@clubmatch/domain/dates';
import type { Sport } from '@clubmatch/domain/sports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { describeFailure } from '@/i18n/failures';
import { Button } from '@/ui/button';
import { FieldRow } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Select } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { CourtBadge } from '../courts/court-badge';
import { DayField } from './day-field';
import { useStarts } from './queries';

/** Any start in the coming days. The server lists them, since only it knows the club's offset. */
export function useStartChoice(sport: Sport, minutes: number, near?: string) {
  const format = useFormat();
  const today = format.today();
  const nearDate = near?.slice(0, 10) ?? today;
  const [date, setDate] = useState(
    addDays(
      nearDate > today && nearDate < addDays(today, MAX_DAYS_AHEAD - 1) ? nearDate : today,
      1,
    ),
  );
  const [time, setTime] = useState<string>();
  const { data, error } = useStarts(sport, date, minutes);
  const starts = data?.items.filter(({ start }) => start.startsWith(date)) ?? [];
  const later = starts.filter(
    ({ start }) => format.time(start) >= (time ?? (near ? format.time(near) : '19:00')),
  );
  // Until the member names a time, one with a court is the likelier answer.
  const withCourt = time ? undefined : later.find(({ freeCourts }) => freeCourts !== 0);
  const chosen = withCourt ?? later[0] ?? starts.at(-1);
  return { date, setDate, setTime, starts, chosen, error, none: data?.items.length === 0 };
}

export function StartFields({ choice }: { choice: ReturnType<typeof useStartChoice> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { chosen, starts, error, none } = choice;
  const times = starts.map(({ start }) => format.time(start));
  return (
    <>
      <FieldRow>
        <DayField label={t('plans.day')} value={choice.date} onChange={choice.setDate} />
        <Select
          grow
          dense
          label={t('challenges.start')}
          options={times.map((value) => ({ value, label: value }))}
          value={chosen && format.time(chosen.start)}
          onChange={choice.setTime}
        />
      </FieldRow>
      {chosen ? (
        <Row>
          <CourtBadge free={chosen.freeCourts} />
        </Row>
      ) : (
        <Text variant="caption">
          {error ? describeFailure(error) : none ? t('plans.noStarts') : t('app.loading')}
        </Text>
      )}
    </>
  );
}

type SheetProps = {
  title: string;
  confirmLabel: string;
  sport: Sport;
  minutes: number;
  near?: string;
  busy?: boolean;
  onPick: (start: string) => unknown;
  onClose: () => void;
};

export function StartSheet({ title, confirmLabel, busy, onPick, onClose, ...game }: SheetProps) {
  const choice = useStartChoice(game.sport, game.minutes, game.near);
  const start = choice.chosen?.start;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          busy={busy}
          disabled={!start}
          onPress={() => start && onPick(start)}
        />
      }
    >
      <StartFields choice={choice} />
    </Sheet>
  );
}
