import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadShown } from '@/client/reload';
import { refuse, renderScreen, setOnline } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { aMatch, me } from '../matches/testing';
import { DisputesScreen } from './disputes-screen';
import { MatchResult } from './match-result';
import { ReportScoreButton } from './score-buttons';
import { ReportScreen } from './report-screen';
import { ResultCard } from './result-card';
import { lotte, lottesReport, played, resultOf, scoreOf } from './testing';

async function press(...names: (string | number)[]) {
  for (const name of names) {
    const target = (await screen.findAllByLabelText(String(name))).at(-1);
    await act(async () => fireEvent.press(target));
  }
}

async function openReport(result = resultOf(), send = jest.fn(() => result)) {
  await renderScreen(
    <>
      <ReportScoreButton
        match={aMatch({ id: played.id, sides: { a: [lotte], b: [me] }, mySide: 'b' })}
      />
      <ReportScreen />
    </>,
    { params: { id: played.id }, api: { 'results.get': () => result, 'results.report': send } },
  );
  return send;
}

const sent = (score: object) => expect.objectContaining({ score: expect.objectContaining(score) });

test('a match tiebreak takes one tap a number, and the winner is shown before sending', async () => {
  const send = await openReport();
  await press(6, 4, 3, 6, 10, 8);
  expect(screen.getByRole('radio', { name: 'Match tiebreak' })).toBeChecked();
  expect(screen.getByText('You won 6–4 3–6 10–8')).toBeOnTheScreen();
  await press('Send result');
  expect(send).toHaveBeenCalledWith(
    sent({
      format: 'matchTiebreak',
      sets: [
        [4, 6],
        [6, 3],
        [8, 10],
      ],
    }),
  );
});

test('the reporter says who they played with, and keeps the counts that they typed', async () => {
  const [bram, noor] = ['Bram', 'Noor'].map((name, place) => ({
    ...lotte,
    id: lotte.id.replace(/2$/, String(place + 3)),
    name,
  }));
  const players = [...played.players, { ...bram, side: 'a' }, { ...noor, side: 'b' }];
  const match = { ...played, format: 'doubles', players };
  const send = await openReport(resultOf({ match, looseTeams: true }));
  await press(6, 2, 'You played with: Noor');
  await tap('Bram', 'radio');
  await press('Send result');
  expect(send).toHaveBeenCalledWith(
    expect.objectContaining({
      teams: { a: [lotte.id, noor.id], b: [me.id, bram.id] },
      score: expect.objectContaining({ sets: [[2, 6]] }),
    }),
  );
});

test('pickleball goes past 11', async () => {
  await openReport(resultOf({ match: { ...played, sport: 'pickleball' } }));
  await press(11, 8, 'Numbers from 12', 13, 11);
  expect(screen.getByText('You won 11–8 13–11')).toBeOnTheScreen();
});

test('whoever retires while ahead loses', async () => {
  const send = await openReport();
  await press(6, 2, 3, 1, 'Retired', 'Lotte');
  expect(screen.getByText('You lost 6–2 3–1 (retired)')).toBeOnTheScreen();
  await press('Send result');
  expect(send).toHaveBeenCalledWith(sent({ ending: 'retired', awardedTo: 'a' }));
});

test.each([
  [[8, 6], /choose Match tiebreak or One long set/],
  [[6, 6], /Enter a tiebreak as 7–6/],
  [[6, 4, 3, 6], /Add the decider, or choose Time was up or Unfinished/],
])('%j is refused with what to do', async (counts, advice) => {
  const send = await openReport();
  await press(...counts, 'Send result');
  expect(screen.getByText(advice)).toBeOnTheScreen();
  expect(send).not.toHaveBeenCalled();
});

test('a score that was queued offline is kept when the server refuses it later', async () => {
  await openReport(
    resultOf(),
    jest.fn(() => refuse('result_settled')),
  );
  await press(6, 0);
  await setOnline(false);
  await press('Send result');
  expect(await screen.findByText('You won 6–0 · Will send when online')).toBeOnTheScreen();
  await setOnline(true);
  expect(
    await screen.findByText(/Not sent: You won 6–0. This result is already settled/),
  ).toBeOnTheScreen();
});

test('a dispute needs a reason, and names the report that it is about', async () => {
  const result = resultOf({ status: 'awaiting_confirmation', report: lottesReport });
  const dispute = jest.fn(() => result);
  await renderScreen(<ResultCard result={result} />, { api: { 'results.dispute': dispute } });
  expect(screen.getByText('You lost 4–6 3–6')).toBeOnTheScreen();
  await press('Dispute', 'Send dispute');
  expect(dispute).not.toHaveBeenCalled();
  await press('The winner is wrong', 'Send dispute');
  await waitFor(() =>
    expect(dispute).toHaveBeenCalledWith({
      id: played.id,
      reportId: lottesReport.id,
      reason: 'The winner is wrong',
    }),
  );
});

test('an admin sees both versions, and is asked before upholding one', async () => {
  const [, by] = played.players;
  const counterReport = { ...lottesReport, id: played.id, side: 'b', by, score: scoreOf([4, 6]) };
  const dispute = { by, reason: 'We played one set' };
  const item = resultOf({ status: 'disputed', report: lottesReport, counterReport, dispute });
  const uphold = jest.fn();
  await renderScreen(<DisputesScreen />, {
    me: { isAdmin: true },
    api: {
      'results.disputes': () => ({ items: [{ ...item, mayRule: true }], next: null }),
      'results.uphold': uphold,
    },
  });
  expect(await screen.findByText('According to Lotte Jansen')).toBeOnTheScreen();
  expect(screen.getByText(/We played one set/)).toBeOnTheScreen();
  await press("Uphold Tom's score: 6–4");
  expect(uphold).not.toHaveBeenCalled();
  await press('Uphold');
  expect(uphold).toHaveBeenCalledWith({ id: played.id, reportId: counterReport.id });
});

const awaiting = (report = lottesReport) => resultOf({ status: 'awaiting_confirmation', report });
const tomsReport = {
  ...lottesReport,
  id: played.id,
  side: 'b',
  by: played.players[1],
  score: scoreOf([2, 6]),
  actions: ['correct', 'withdraw'],
};

test.each([
  [[1, 5, 1, 3], 'You won 15–13'],
  [[9, 1, 1, 1, 0, 1, 2], 'You lost 9–11 10–12'],
  [[11, 1, 3, 11, 11, 1], 'You won 11–1 3–11 11–1'],
])('pickleball keys %j read as %s', async (keys, said) => {
  await openReport(resultOf({ match: { ...played, sport: 'pickleball' } }));
  await press(...keys);
  expect(screen.getByText(said)).toBeOnTheScreen();
});

test('digits that can mean two scores are sent only after a question', async () => {
  const send = await openReport(resultOf({ match: { ...played, sport: 'pickleball' } }));
  await press(1, 1, 1, 'Send result');
  expect(screen.getByText('Did it really end 11–1?')).toBeOnTheScreen();
  expect(send).not.toHaveBeenCalled();
  await press('Yes, send it');
  expect(send).toHaveBeenCalledWith(sent({ sets: [[1, 11]] }));
});

test('a score that cannot be the end is sent only after a question', async () => {
  const send = await openReport();
  await press(1, 0, 'Send result');
  expect(screen.getByText('Did it really end 1–0?')).toBeOnTheScreen();
  await press('Change it', 'Time was up', 1, 2);
  expect(screen.getByText('Draw at 1–0 1–2')).toBeOnTheScreen();
  expect(send).not.toHaveBeenCalled();
  await press('Send result');
  expect(send).toHaveBeenCalledWith(sent({ ending: 'timed' }));
});

test("the member's own score starts empty, and says so when it would confirm the other", async () => {
  const send = await openReport(awaiting());
  await press('Send result');
  expect(send).not.toHaveBeenCalled();
  expect(screen.queryByText(/72 hours/)).toBeNull();
  await press(4, 6, 3, 6);
  expect(screen.getByRole('button', { name: 'Confirm 4–6 3–6' })).toBeOnTheScreen();
});

test('typing over an earlier score leaves none of its sets', async () => {
  await openReport(awaiting({ ...tomsReport, score: scoreOf([6, 4], [4, 6], [2, 6]) }));
  await press(6, 1, 6, 1);
  expect(screen.getByText('You won 6–1 6–1')).toBeOnTheScreen();
});

test('a score that waits offline can be changed, and only the new one is sent', async () => {
  const send = await openReport();
  await screen.findByText('Send result');
  await setOnline(false);
  await press(6, 0, 'Send result');
  await screen.findByRole('button', { name: 'Change it' });
  await press(6, 1, 'Send result');
  await screen.findByText('You won 6–0 6–1 · Will send when online');
  await setOnline(true);
  await waitFor(() => expect(send).toHaveBeenCalledTimes(1));
  expect(send).toHaveBeenCalledWith(sent({ sets: scoreOf([0, 6], [1, 6]).sets }));
});

test('a dispute that is being typed does not land on a corrected score', async () => {
  let result = awaiting();
  await renderScreen(<MatchResult matchId={played.id} />, { api: { 'results.get': () => result } });
  await press('Dispute', 'The winner is wrong');
  result = awaiting({ ...lottesReport, id: played.id, score: scoreOf([0, 6]) });
  await act(reloadShown);
  expect(await screen.findByText(/changed while you were typing.*You won 6–0/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Send dispute')).toBeNull();
  await press('Look at the new score', 'Dispute');
  expect(screen.getByDisplayValue('The winner is wrong')).toBeOnTheScreen();
});

test('a dispute shows both scores, each with its own buttons under it', async () => {
  const dispute = { by: tomsReport.by, reason: null };
  const result = { ...awaiting(), counterReport: tomsReport, dispute };
  const withdraw = jest.fn(() => awaiting());
  await renderScreen(<ResultCard result={result} />, { api: { 'results.withdraw': withdraw } });
  const lines = screen.getAllByText(/^(According to|Confirm|Withdraw)/);
  expect(lines.map(({ props }) => props.children)).toEqual([
    'According to Lotte Jansen',
    'Confirm 4–6 3–6',
    `According to ${me.name}`,
    'Withdraw the score',
  ]);
  await press('Withdraw the score', 'Withdraw 6–2');
  expect(withdraw).toHaveBeenCalledWith({ id: played.id, reportId: tomsReport.id });
});

test('two players with one first name are told apart', async () => {
  const [first, second] = ['Jan Bakker', 'Jan de Vries'].map((name, place) => ({
    ...played.players[place],
    name,
  }));
  const item = resultOf({
    match: { ...played, players: [first, second] },
    status: 'disputed',
    report: { ...lottesReport, by: first },
    counterReport: { ...tomsReport, by: second },
    dispute: { by: second, reason: null },
  });
  await renderScreen(<DisputesScreen />, {
    me: { isAdmin: true },
    api: { 'results.disputes': () => ({ items: [{ ...item, mayRule: true }], next: null }) },
  });
  expect(await screen.findByText("Uphold Jan B.'s score: 6–4 6–3")).toBeOnTheScreen();
  expect(screen.getByText("Uphold Jan V.'s score: 6–2")).toBeOnTheScreen();
});
