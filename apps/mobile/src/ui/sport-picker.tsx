import { type Format, formatsOf, sports, type Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { createStore, useStore } from '@/client/store';
import { storage } from '@/platform/storage';
import { Segmented } from './segmented';

type Props = { value: Sport; onChange: (sport: Sport) => void; options?: readonly Sport[] };

export function SportPicker({ options = sports, ...choice }: Props) {
  const { t } = useTranslation();
  if (options.length < 2) return null;
  return (
    <Segmented
      label={t('app.sport')}
      options={options.map((sport) => ({ value: sport, label: t(`sport.${sport}`) }))}
      {...choice}
    />
  );
}

const KEY = 'sport';
type Chosen = { member: string; sport: Sport; format?: Format };
const lastChosen = createStore<Chosen | null>(null);

export const restoreSport = () => storage.get<Chosen>(KEY).then((kept) => lastChosen.set(kept));

function choose(chosen: Chosen) {
  lastChosen.set(chosen);
  void storage.set(KEY, chosen);
}

/** The sports that the member's club has, and any other that the member plays. */
export function useClubSports() {
  const me = useMe();
  return sports.filter(
    (sport) =>
      (me.club.sports ?? sports).includes(sport) || me.sports.some((own) => own.sport === sport),
  );
}

/** The sport in view, which screens share. Until one is chosen, the member's first. */
export function useSport(among: 'played' | 'all' = 'played') {
  const me = useMe();
  const chosen = useOwnChoice();
  const all = useClubSports();
  const played = all.filter((sport) => me.sports.some((own) => own.sport === sport));
  const options = among === 'all' ? all : played;
  return {
    options,
    value: chosen && options.includes(chosen.sport) ? chosen.sport : (played[0] ?? sports[0]),
    onChange: (sport: Sport) => choose({ ...chosen, member: me.id, sport }),
  };
}

/** Singles or doubles, as the member last chose, if the sport has it. */
export function useFormatChoice(sport: Sport) {
  const { id } = useMe();
  const wanted = useOwnChoice()?.format ?? 'singles';
  const options = formatsOf(sport);
  return {
    options,
    value: options.includes(wanted) ? wanted : 'doubles',
    onChange: (format: Format) => choose({ member: id, sport, format }),
  };
}

function useOwnChoice() {
  const { id } = useMe();
  const chosen = useStore(lastChosen);
  return chosen?.member === id ? chosen : null;
}
