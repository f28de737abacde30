import type { Evening, EveningPage } from '@clubmatch/contract/evenings';
import type { Pairing } from '@clubmatch/contract/rounds';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useLevelRange } from '../games/level-range';

/** "Padel · Americano · mixed · any level" */
export function useEveningLine(evening: Evening) {
  const { t } = useTranslation();
  const levels = useLevelRange(evening);
  const { sport, style, category } = evening;
  return [
    t(`sport.${sport}`),
    t(`evenings.styles.${style}`),
    ...(category ? [t(`games.category.${category}`)] : []),
    levels,
  ].join(' · ');
}

/** Rounds and standings name players by id. */
export function useNames({ players }: EveningPage) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = format.namesAmong(players.map(({ person }) => person));
  const person = (id: string) =>
    players.find((player) => player.person.id === id)?.person ?? { id, name: null, photoId: null };
  const short = (id: string) => nameOf(person(id));
  return {
    person,
    short,
    team: (ids: string[]) => format.list(ids.map(short)),
    court: ({ court, position }: Pairing) => court ?? t('evenings.court', { number: position }),
  };
}
