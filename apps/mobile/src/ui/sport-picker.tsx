import { sports, type Sport } from '@clubmatch/domain/sports';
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
type Chosen = { member: string; sport: Sport };
const lastChosen = createStore<Chosen | null>(null);

export const restoreSport = () => storage.get<Chosen>(KEY).then((kept) => lastChosen.set(kept));

function choose(chosen: Chosen) {
  lastChosen.set(chosen);
  void storage.set(KEY, chosen);
}

/** The sport in view, which screens share. Until one is chosen, the member's first. */
export function useSport(among: 'played' | 'all' = 'played') {
  const me = useMe();
  const chosen = useStore(lastChosen);
  const played = sports.filter((sport) => me.sports.some((own) => own.sport === sport));
  const options = among === 'all' ? sports : played;
  const stands = chosen?.member === me.id && options.includes(chosen.sport);
  return {
    options,
    value: stands ? chosen.sport : (played[0] ?? sports[0]),
    onChange: (sport: Sport) => choose({ member: me.id, sport }),
  };
}
