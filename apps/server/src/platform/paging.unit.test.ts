import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { cursorAt, numberIn, pageFrom, pastName, pastTime } from './paging';

test('the pages of a list hold all of it, once and in order', () => {
  const property = fc.property(fc.array(fc.nat()), fc.integer({ min: 1, max: 6 }), (all, size) => {
    const pages = [pageFrom(all, size, undefined)];
    while (pages.at(-1).next) pages.push(pageFrom(all, size, pages.at(-1).next));
    expect(pages.flatMap(({ items }) => items)).toEqual(all);
    expect(pages).toHaveLength(Math.max(1, Math.ceil(all.length / size)));
  });
  fc.assert(property, { seed: 1 });
});

test.each(['20', '???', cursorAt([-1]), cursorAt([1e20, 'x']), cursorAt(['\0', 'x'])])(
  'the cursor %j is refused by every kind of list',
  (cursor) => {
    const columns = sql`one, other`;
    expect(() => numberIn(cursor)).toThrow('invalid input');
    expect(() => pastTime(cursor, columns, '<')).toThrow('invalid input');
    expect(() => pastName(cursor, columns)).toThrow('invalid input');
  },
);
