import { LIST_RATINGS } from '@clubmatch/domain/known-levels';
import type { Language } from '@clubmatch/domain/languages';
import Papa from 'papaparse';
import type { ClubScope } from '../../platform/database/scopes';
import { loadEntries } from './member-import';

/** What a spreadsheet would run, and what the reader would take for a guard against that. */
const FORMULA = /^'*[=+\-@\t\r\n]/;

const SPELLING = {
  nl: {
    titles: ['Bondsnummer', 'Naam', 'E-mail', 'Geboortedatum', 'Actief'],
    lastDay: 'Einddatum',
    gender: 'Geslacht',
    tennisSingles: 'Speelsterkte tennis enkel',
    tennisDoubles: 'Speelsterkte tennis dubbel',
    padelDoubles: 'Speelsterkte padel',
    pickleballSingles: 'Speelsterkte pickleball enkel',
    pickleballDoubles: 'Speelsterkte pickleball dubbel',
    yes: 'ja',
    no: 'nee',
    female: 'V',
    male: 'M',
    decimalSign: ',',
    delimiter: ';',
  },
  en: {
    titles: ['Federation number', 'Name', 'Email', 'Birth date', 'Active'],
    lastDay: 'End date',
    gender: 'Gender',
    tennisSingles: 'Tennis singles rating',
    tennisDoubles: 'Tennis doubles rating',
    padelDoubles: 'Padel rating',
    pickleballSingles: 'Pickleball singles rating',
    pickleballDoubles: 'Pickleball doubles rating',
    yes: 'yes',
    no: 'no',
    female: 'F',
    male: 'M',
    decimalSign: '.',
    delimiter: ',',
  },
};

/** The list as Excel opens it in the admin's language, and as the reader reads it back. */
export async function exportMembers(scope: ClubScope, language: Language): Promise<string> {
  const spelling = SPELLING[language];
  const entries = await loadEntries(scope);
  const rated = LIST_RATINGS.filter((field) => entries.some(({ ratings }) => ratings[field]));
  const known = (['lastDay', 'gender'] as const).filter((field) =>
    entries.some((entry) => entry[field]),
  );
  const extras = [...known, ...rated];
  const fields = [...spelling.titles, ...extras.map((field) => spelling[field])];
  const data = entries.map(
    ({ number, name, email, birthDate, active, lastDay, gender, ratings }) => [
      number,
      name,
      email,
      birthDate,
      active ? spelling.yes : spelling.no,
      ...known.map((field) => (field === 'lastDay' ? lastDay : gender && spelling[gender])),
      ...rated.map((field) => ratings[field]?.toString().replace('.', spelling.decimalSign)),
    ],
  );
  // Every value is quoted, so that a spreadsheet that expects the other separator splits none.
  const options = { delimiter: spelling.delimiter, escapeFormulae: FORMULA, quotes: true };
  // Without the byte order mark Excel does not take the file for UTF-8.
  return `\ufeff${Papa.unparse({ fields, data }, options)}\r\n`;
}
