/** Markup that is safe to send. Only the `html` template makes it. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | Part[];

function write(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(write).join('');
  if (part === false || part === null || part === undefined) return '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every value that is not itself made by this template, so a member's text stays text. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Html(
    strings.map((string, index) => string.replace(/\s+/g, ' ') + write(parts[index])).join(''),
  );
