/** Which court a calendar's event is on. Booking systems put it in one of three properties. */
import { sportIn, type FileCourt } from './booking';

export interface EventTexts {
  location: string;
  resources: string;
  summary: string;
}

const COURT_WORD = /\b(?:tennis|padel|pickleball)?(?:baan|banen|courts?|veld)\b/i;
/** "Baan 2", "Padel 1" or "Banen 1-3", but not the "2 uur" or "19:00" beside a sport's name. */
const NUMBERED_COURTS =
  /\b(?:(?:tennis|padel|pickleball) ?)?(?:baan|banen|courts?|veld|padel|pickle(?:ball)?) ?\d+[a-z]?(?: ?(?:,|en|and|&|\+|-|t\/m) ?\d+(?![\d:.]))*(?![\w:]|\.\d| uur| min| hour)/gi;
/** A Dutch postcode, a street with a number, or anything with a number and then a town. */
const ADDRESS =
  /\b\d{4} ?[A-Z]{2}\b|(?:straat|laan|weg|plein|dijk|pad|park) \d|\b(?:[Rr]oad|[Ss]treet|[Ll]ane|[Aa]venue)\b|\p{L} \d+\w?, \p{L}\D*$/u;

const courtsIn = (text: string) => text.match(NUMBERED_COURTS)?.join(', ');
const namesCourt = (text: string) => COURT_WORD.test(text) || Boolean(courtsIn(text));

/**
 * The court is LOCATION, or else SUMMARY. A LOCATION that is the club itself gives way to RESOURCES
 * or to the court in SUMMARY: one that is an address, or one that every event has.
 */
export function courtOfEvent(
  { location, resources, summary }: EventTexts,
  allShareLocation: boolean,
): FileCourt {
  const resource = namesCourt(resources) ? resources : undefined;
  if (!location) return { court: resource ?? (summary || resources) };
  const isAddress = ADDRESS.test(location);
  const mayBeClub = isAddress || (allShareLocation && !namesCourt(location));
  const named = resource ?? courtsIn(summary);
  if (mayBeClub && named) {
    const sport = sportIn(named) ?? sportIn(summary);
    return { court: named, ...(sport && { sport }) };
  }
  const isOnlyAddress = isAddress && !namesCourt(location);
  return { court: isOnlyAddress ? resources || summary || location : location };
}
