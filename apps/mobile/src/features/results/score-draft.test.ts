import { type Ending, type Score, scoreLine } from '@clubmatch/domain/scores';
import { draftOf, enter, pick, scoreOf, withEnding } from './score-draft';

const blank: Score = { format: 'points', ending: 'finished', sets: [], awardedTo: null };
const typed = (keys: number[], start = draftOf(blank, 'a')) => keys.reduce(enter, start);
const lineOf = (draft) => scoreLine(scoreOf(draft, 'a') ?? blank, 'a');

function endsOfAGameTo(target: number) {
  const wins = Array.from({ length: target + 3 }, (_, low) => [Math.max(target, low + 2), low]);
  return [...wins, ...wins.map(([high, low]) => [low, high])];
}

const typists: Record<string, (count: number) => number[]> = {
  'digit by digit': (count) => [...String(count)].map(Number),
  'with the keys in sight': (count) => (count > 11 ? [...String(count)].map(Number) : [count]),
  'with a key for each count': (count) => [count],
};

test.each(Object.entries(typists))(
  'any one or two pickleball games typed %s come out right, or are asked about',
  (_, keysOf) => {
    const wrong = [11, 15, 21]
      .map(endsOfAGameTo)
      .flatMap((games) =>
        games.flatMap((first) => [[first], ...games.map((next) => [first, next])]),
      )
      .filter((sets) => {
        const draft = typed(sets.flat().flatMap(keysOf));
        return draft.isAmbiguous ? !scoreOf(draft, 'a') : `${draft.cells}` !== `${sets}`;
      });
    expect(wrong).toEqual([]);
  },
);

test.each([
  [[2, 1, 1, 9], '21–19'],
  [[1, 9, 2, 1], '19–21'],
  [[2, 1, 1, 9, 1, 7, 2, 1, 2, 3, 2, 1], '21–19 17–21 23–21'],
  [[11, 2, 1, 11, 11, 9], '11–2 1–11 11–9'],
])('%j is %s, without a question', (keys, line) => {
  expect([lineOf(typed(keys)), typed(keys).isAmbiguous]).toEqual([line, false]);
});

test.each<[number[], Ending, string]>([
  [[2, 5], 'retired', '2–5'],
  [[1, 4, 1, 3], 'timed', '14–13'],
  [[11, 7, 1, 0], 'unfinished', '11–7 1–0'],
])('%j, %s, is %s whether the ending is chosen before or after', (keys, ending, line) => {
  expect(lineOf(withEnding(typed(keys), ending))).toBe(line);
  expect(lineOf(typed(keys, draftOf({ ...blank, ending }, 'a')))).toBe(line);
});

test('two digits in a picked cell leave the later games alone', () => {
  expect(lineOf(typed([1, 3], pick(typed([11, 3, 11, 4, 11, 6]), 1)))).toBe('11–13 11–4 11–6');
});
