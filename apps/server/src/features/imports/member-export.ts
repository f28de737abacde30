import type { Language } from '@clubmatch/domain/languages';
import Papa from 'papaparse';
import type { ClubScope } from '../../platform/database/scopes';
import { loadEntries } from './member-import';

/** What a spreadsheet would run, and what the reader would take for a guard against that. */
const FORMULA = /^'*[=+\-@\t\r\n]/;

const HEADINGS = {
  nl: ['Bondsnummer', 'Naam', 'E-mail', 'Geboortedatum', 'Actief'],
  en: ['Federation number', 'Name', 'Email', 'Birth date', 'Active'],
};

/** The list as Excel opens it in the admin's language, and as the reader reads it back. */
export async function exportMembers(scope: ClubScope, language: Language): Promise<string> {
  const [yes, no, delimiter] = language === 'nl' ? ['ja', 'nee', ';'] : ['yes', 'no', ','];
  const data = (await loadEntries(scope)).map(({ number, name, email, birthDate, active }) => [
    number,
    name,
    email,
    birthDate,
    active ? yes : no,
  ]);
  // Every value is quoted, so that a spreadsheet that expects the other separator splits none.
  const options = { delimiter, escapeFormulae: FORMULA, quotes: true };
  // Without the byte order mark Excel does not take the file for UTF-8.
  return `\ufeff${Papa.unparse({ fields: HEADINGS[language], data }, options)}\r\n`;
}
