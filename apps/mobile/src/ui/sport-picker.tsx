import { sports, type Sport } from '@clubmatch/domain/sports';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/client/session';
import { createStore, useStore } from '@/client/store';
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

const lastChosen = createStore<{ member: string; sport: Sport } | null>(null);

/** The sport in view, which screens share. It starts as the first that the member plays. */
export function useSport(among: 'played' | 'all' = 'played') {
  const me = useMe();
  const chosen = useStore(lastChosen);
  const played = sports.filter((sport) => me.sports.some((own) => own.sport === sport));
  const options = among === 'all' ? sports : played;
  const stands = chosen?.member === me.id && options.includes(chosen.sport);
  return {
    options,
    value: stands ? chosen.sport : (played[0] ?? sports[0]),
    onChange: (sport: Sport) => lastChosen.set({ member: me.id, sport }),
  };
}
