import { MINUTE, addDays, clockTime, minutesOf } from '@clubmatch/domain/dates';
import { ADD_DAYS_BACK } from '@clubmatch/domain/results';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClubClock } from '@/client/club-clock';
import { capitalize, useFormat } from '@/i18n/format';
import { FieldRow } from '@/ui/field';
import { Select } from '@/ui/select';

const STEP = 30;
const EARLIEST = '06:00';
const halfHours = Array.from({ length: 48 }, (_, index) => clockTime(index * STEP));

type When = { date: string; time: string };

/** When a match began. Most are entered straight after playing, so it starts out an hour ago. */
export function useWhen(earlier: When | undefined) {
  const { clubTime } = useClubClock();
  const format = useFormat();
  const [chosen, choose] = useState(() => {
    const began = clubTime(Date.now() - 60 * MINUTE);
    const time = clockTime(Math.floor(minutesOf(format.time(began)) / STEP) * STEP);
    return earlier ?? { date: began.slice(0, 10), time };
  });
  const now = clubTime();
  const past = halfHours.filter((time) => `${chosen.date}T${time}` <= now);
  const time = past.includes(chosen.time) ? chosen.time : (past.at(-1) ?? chosen.time);
  const times = past.filter((each) => each >= EARLIEST || each === time);
  return { date: chosen.date, time, times, choose };
}

export function WhenFields({ date, time, times, choose }: ReturnType<typeof useWhen>) {
  const { t } = useTranslation();
  const format = useFormat();
  const days = Array.from({ length: ADD_DAYS_BACK + 1 }, (_, ago) => {
    const value = addDays(format.today(), -ago);
    return { value, label: ago < 2 ? capitalize(format.relativeDay(value)) : format.day(value) };
  });
  return (
    <FieldRow>
      <Select
        grow
        dense
        label={t('plans.day')}
        options={days}
        value={date}
        onChange={(day) => choose({ date: day, time })}
      />
      <Select
        grow
        dense
        label={t('results.add.began')}
        options={times.map((value) => ({ value, label: value }))}
        value={time}
        onChange={(start) => choose({ date, time: start })}
      />
    </FieldRow>
  );
}
