import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuse, renderScreen, setOnline } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { aMatch, me } from '../matches/testing';
import { DisputesScreen } from './disputes-screen';
import { ReportAction } from './report-action';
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
      <ReportAction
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
  await press("Uphold Tom's score");
  expect(uphold).not.toHaveBeenCalled();
  await press('Uphold');
  expect(uphold).toHaveBeenCalledWith({ id: played.id, reportId: counterReport.id });
});
