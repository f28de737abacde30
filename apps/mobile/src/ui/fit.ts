/** A little over the width of an average letter, as a share of the font's size. */
const LETTER_WIDTH = 0.58;

/** A line has spaces and narrow letters to even out the wide ones. */
const LETTER_WIDTH_IN_LINE = 0.51;

export const lineWidth = (text: string, fontSize: number) =>
  Math.ceil(text.length * LETTER_WIDTH_IN_LINE * fontSize);

/** The room that the longest word needs to stay in one piece. */
export function wordWidth(text: string, fontSize: number): number {
  const letters = Math.max(...text.split(/[\s-]/).map((word) => word.length));
  // One letter more makes up for a capital, or an m.
  return Math.ceil((letters + 1) * LETTER_WIDTH * fontSize);
}

/** The wanted scale, or the largest below it at which no word is wider than the room. */
export function scaleToFit(text: string, fontSize: number, room: number, wanted: number): number {
  return Math.min(wanted, room / wordWidth(text, fontSize));
}
