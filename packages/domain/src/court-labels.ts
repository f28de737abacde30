import type { Sport } from './sports';

interface NamedCourt {
  name: string;
  sport: Sport;
}

/** A court's name, with its sport where a court of another sport has the same name. */
export function courtLabel(court: NamedCourt, courts: NamedCourt[]): string {
  const isNamesake = ({ name, sport }: NamedCourt) =>
    sport !== court.sport && name.toLowerCase() === court.name.toLowerCase();
  return courts.some(isNamesake) ? `${court.name} (${court.sport})` : court.name;
}
