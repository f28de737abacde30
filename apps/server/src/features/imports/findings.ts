import type { FileFindings } from '@clubmatch/contract/import-files';
import { leavesRowOut, type RowProblem } from '@clubmatch/domain/imports';
import { Refusal } from '../../platform/refusal';
import { excerpt, type Reading } from './reading/reading';

/** More than anybody reads in a preview, and few enough for a phone to show. */
const LISTED = 500;

export const firstOf = <Item>(items: Item[]) => ({
  count: items.length,
  items: items.slice(0, LISTED),
});

/** Rows that are left out come first, so that warnings never crowd them off the list. */
export function summariseProblems(problems: RowProblem[]): FileFindings['problems'] {
  const leftOut = problems.filter(leavesRowOut);
  const { count, items } = firstOf([...leftOut, ...problems.filter((each) => !leavesRowOut(each))]);
  return {
    count,
    rowsLeftOut: leftOut.length,
    items: items.map(({ line, code, value, name }) => ({
      line,
      code,
      value,
      ...(name && { name: excerpt(name) }),
    })),
  };
}

export function findingsOf({ refusal, layout, problems }: Reading<unknown, RowProblem, string>) {
  const columns = Object.entries(layout?.columns ?? {}).flatMap(([field, position]) =>
    position === undefined ? [] : { field, position },
  );
  return {
    refusal,
    layout: layout && { ...layout, columns },
    problems: summariseProblems(problems),
  } satisfies FileFindings;
}

export function refuseUnread({ refusal }: Pick<FileFindings, 'refusal'>): void {
  if (refusal) throw new Refusal('file_refused', { values: { code: refusal.code } });
}
