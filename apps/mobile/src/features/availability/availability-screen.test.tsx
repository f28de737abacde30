import { blocksOf, weekOf } from '@clubmatch/domain/slots';
import { applyChange } from '@clubmatch/domain/week-changes';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { outbox } from '@/client/outbox';
import { refuse, renderScreen, setOnline } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { AvailabilityScreen } from './availability-screen';
import { WeekGrid } from './week-grid';

const hours = (weekday, from, to) => ({ weekday, from, to });

async function open(weeks = {}, more = {}) {
  const exceptions = [];
  const api = {
    'availability.get': () => ({
      weeks: Object.entries(weeks).map(([sport, blocks]) => ({ sport, blocks })),
      exceptions: [...exceptions],
    }),
    'availability.changeWeek': jest.fn(({ sport, ...change }) => {
      weeks[sport] = blocksOf(applyChange(weekOf(weeks[sport] ?? []), change));
      return { sport, blocks: weeks[sport] };
    }),
    'availability.saveException': (exception) => void exceptions.splice(0, 1, exception),
    'availability.removeException': () => void exceptions.pop(),
    ...more,
  };
  await renderScreen(<AvailabilityScreen />, { api });
  const grid = await screen.findByTestId('week-grid');
  act(() => grid.props.onLayout({ nativeEvent: { layout: { width: 280 } } }));
  return { weeks, exceptions, changeWeek: api['availability.changeWeek'] };
}

function finger(handler, day = 0, slot = 0) {
  const [x, y] = [40 * day + 20, 15 * slot + 7];
  const nativeEvent = { pageX: x, pageY: y, locationX: x, locationY: y };
  act(() => screen.getByTestId('week-grid').props[`onResponder${handler}`]({ nativeEvent }));
}

test('a swipe changes nothing, a drag after a hold paints, and Undo takes it back', async () => {
  const { weeks, changeWeek } = await open({ tennis: [hours(1, '19:00', '19:30')] });
  finger('Grant', 1, 20);
  finger('Move', 1, 10);
  finger('Release');
  expect(changeWeek).not.toHaveBeenCalled();

  finger('Grant', 1, 22);
  await waitFor(() => expect(screen.getAllByTestId('free-hours')).toHaveLength(2));
  finger('Move', 1, 27);
  finger('Release');
  await waitFor(() => expect(weeks.tennis).toEqual([hours(1, '18:00', '21:00')]));

  await tap('Undo');
  await waitFor(() => expect(weeks.tennis).toEqual([hours(1, '19:00', '19:30')]));
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('an edit made offline outlives the screen, and leaves a newer edit from elsewhere standing', async () => {
  const { weeks } = await open();
  await setOnline(false);
  finger('Grant', 0, 24);
  finger('Release');
  expect(await screen.findByText('Will send when online')).toBeOnTheScreen();
  screen.unmount();
  weeks.tennis = [hours(5, '09:00', '12:00')];

  await setOnline(true);
  await act(outbox.flush);

  expect(weeks.tennis).toEqual([hours(0, '19:00', '19:30'), hours(5, '09:00', '12:00')]);
});

test('a refused edit is shown as not saved, and can be sent again', async () => {
  const { weeks, changeWeek } = await open();
  changeWeek.mockImplementationOnce(() => refuse('invalid_input'));
  await tap('+ Weekend');
  expect(await screen.findByText('A change to your times was not saved.')).toBeOnTheScreen();

  await tap('Try again');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(weeks.tennis).toHaveLength(2);
});

test('an empty week is copied from another sport, and then edited with the form', async () => {
  const { weeks } = await open({ padel: [hours(3, '20:00', '22:00')] });
  await tap('Copy from Padel');
  await tap('Enter times');
  await tap('Add');
  expect(screen.getByText('Choose one or more days')).toBeOnTheScreen();
  for (const day of ['Sat', 'Sun']) await tap(day, 'checkbox');
  await tap('From: 19:00');
  await tap('10:00', 'radio');
  await tap('Add');
  await tap('Remove Thursday 20:00–22:00');

  await waitFor(() =>
    expect(weeks.tennis).toEqual([5, 6].map((day) => hours(day, '10:00', '21:00'))),
  );
  expect(weeks.padel).toEqual([hours(3, '20:00', '22:00')]);
});

test('an exception is added for a day from the date picker, changed, removed and put back', async () => {
  const { exceptions } = await open();
  await tap('Add an exception');
  await tap(/^First day/);
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'valueChange',
    {},
    new Date('2027-01-18T12:00Z'),
  );
  if (screen.queryByRole('button', { name: 'Done' })) await tap('Done');
  await tap('Save');

  expect(await screen.findByText('Away · Mon 18 Jan')).toBeOnTheScreen();
  expect(exceptions).toMatchObject([
    { firstDate: '2027-01-18', lastDate: '2027-01-18', sport: null },
  ]);
  const [added] = exceptions;

  await tap(/^Away · Mon 18 Jan/);
  await tap('Extra time', 'radio');
  await tap('Save');
  await tap('Remove Extra time · Mon 18 Jan');
  expect(exceptions).toEqual([]);
  await tap('Put back');
  await waitFor(() => expect(exceptions).toEqual([{ ...added, available: true }]));
});

test('the Mornings preset adds the weekday mornings', async () => {
  const { weeks } = await open();
  await tap('+ Mornings');
  await waitFor(() =>
    expect(weeks.tennis).toEqual([0, 1, 2, 3, 4].map((day) => hours(day, '09:00', '12:00'))),
  );
});

test('shade is drawn in runs of one level, and explained', () => {
  const day = [...Array(28).fill(0), 1, 1, 3, 3];
  render(
    <WeekGrid week={weekOf([])} shade={[day, day]} onChange={jest.fn()} onPainting={jest.fn()} />,
  );

  expect(screen.getAllByTestId('shade-3')).toHaveLength(2);
  expect(screen.getAllByTestId('shade-1')[0]).toHaveStyle({ top: 28 * 15, height: 30 });
  expect(screen.getByText(/More dots/)).toBeOnTheScreen();
});
