import { stripVTControlCharacters } from 'node:util';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { FileRefused } from './reading';

const ENCODINGS = ['UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE'];

/** The text of a file, with every kind of line end as `\n`. */
export function decodeText(bytes: Uint8Array): string {
  // The whole file counts: its first accent may be near the end.
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: Math.max(1, bytes.length),
  });
  if (!encoding) throw new FileRefused('format_unsupported');
  // A terminal's colour codes go before the text is split, since they can hold a semicolon.
  const text = stripVTControlCharacters(iconv.decode(Buffer.from(bytes), encoding));
  return text.replace(/\r\n?/g, '\n');
}

/** A value as a person reads it: composed accents, single spaces, nothing invisible. */
export function tidy(text: string): string {
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u00ad\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Gives the line of each offset in a text. Ask for offsets in rising order. */
export function lineCounter(text: string): (offset: number) => number {
  let line = 1;
  let nextBreak = text.indexOf('\n');
  return (offset) => {
    while (nextBreak !== -1 && nextBreak < offset) {
      line += 1;
      nextBreak = text.indexOf('\n', nextBreak + 1);
    }
    return line;
  };
}
