/** How to tell the column of one field. Titles are compared in lower case, letters and digits only. */
interface FieldSigns {
  /** Titles that settle it, best first, or a function that ranks a title: 0 is best. */
  titles: string[] | ((key: string) => number);
  /** Titles that count only when most values in the column pass `fits`. */
  hint?: { title: RegExp; fits: (value: string) => boolean };
}

export type Columns<Field extends string> = Partial<Record<Field, number>>;

/** The positions of the columns in which most values pass a test. */
export type ColumnsWhere = (fits: (value: string) => boolean) => number[];

export interface Vocabulary<Field extends string> {
  fields: readonly Field[];
  signs: Record<Field, FieldSigns>;
  /** Recognises the columns of a table without headings by their values. */
  untitled: (columnsWhere: ColumnsWhere) => Columns<Field>;
  /** The first field that is needed and has no column. */
  missing: (columns: Columns<Field>, columnsWhere: ColumnsWhere) => Field | undefined;
}

const titleKey = (title: string) =>
  title
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\((lid|member|speler|player)\)|[^a-z0-9]/g, '');

/** Lower is better. "Naam (ouder)" still names a name, but loses to any plain title. */
function rank(title: string, { titles }: FieldSigns): number {
  if (typeof titles === 'function') return titles(titleKey(title));
  const exact = titles.indexOf(titleKey(title));
  if (exact >= 0) return exact;
  const bare = titles.indexOf(titleKey(title.split(/[([]/)[0] ?? ''));
  return bare >= 0 ? titles.length + bare : Infinity;
}

/** How many fields a row names, were it the heading. */
export function titledFields(cells: string[], { signs }: Vocabulary<string>): number {
  return Object.values(signs).filter((field) => cells.some((cell) => rank(cell, field) < Infinity))
    .length;
}

/** The one position in a list, if it has exactly one. */
export const only = (positions: number[]) => (positions.length === 1 ? positions[0] : undefined);

/** Matches fields to titles. A field that several columns claim equally is `unclear`. */
export function recogniseTitles<Field extends string>(
  titles: string[],
  { fields, signs }: Vocabulary<Field>,
  columnsWhere: ColumnsWhere,
): { columns: Columns<Field>; unclear: Field[] } {
  const columns: Columns<Field> = {};
  const unclear: Field[] = [];
  const claim = (field: Field, positions: number[]) => {
    const free = positions.filter((position) => !Object.values(columns).includes(position));
    if (free.length === 1) columns[field] = free[0];
    if (free.length > 1) unclear.push(field);
  };
  for (const field of fields) {
    const ranks = titles.map((title) => rank(title, signs[field]));
    const best = Math.min(...ranks);
    const positions = ranks.flatMap((each, position) => (each === best ? position : []));
    if (best < Infinity) claim(field, positions);
  }
  for (const field of fields) {
    const { hint } = signs[field];
    if (!hint || field in columns || unclear.includes(field)) continue;
    const isHinted = (position: number) => hint.title.test(titleKey(titles[position] ?? ''));
    claim(field, columnsWhere(hint.fits).filter(isHinted));
  }
  return { columns, unclear };
}

/** Titles written one after the other, with spaces between. */
export const words = (list: string) => list.trim().split(/\s+/);
