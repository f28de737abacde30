import { act, fireEvent, screen } from '@testing-library/react-native';
import { refuse, renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { BookingsScreen } from './bookings-screen';
import { CourtsScreen } from './courts-screen';

const padel = {
  id: '00000000-0000-4000-8000-0000000000a1',
  name: 'Padel 1',
  sport: 'padel',
  opens: '08:00',
  closes: '22:00',
  linkedIds: [],
};

test('a new court continues the row, and a name that is taken is shown at its field', async () => {
  const save = jest.fn().mockImplementationOnce(() => refuse('court_name_taken'));
  await renderScreen(<CourtsScreen />, {
    api: { 'courts.list': () => ({ items: [padel] }), 'courts.save': save },
  });
  await screen.findByText('Padel 1');
  await tap('Add a court');
  await tap('Save');
  expect(
    await screen.findByText('This sport already has a court with this name'),
  ).toBeOnTheScreen();

  fireEvent.changeText(screen.getByDisplayValue('Padel 2'), 'Padel 3');
  await tap('Save and add another');

  expect(save).toHaveBeenLastCalledWith(
    expect.objectContaining({ name: 'Padel 3', sport: 'padel', opens: '08:00' }),
  );
  expect(await screen.findByDisplayValue('Padel 4')).toBeOnTheScreen();
});

test('a day is unknown until an admin vouches for it', async () => {
  let updatedAt = null;
  await renderScreen(<BookingsScreen />, {
    api: {
      'courts.day': () => ({
        courts: [{ ...padel, fresh: !!updatedAt }],
        bookings: [],
        bookedAt: null,
        updatedAt,
      }),
      'courts.vouch': () => void (updatedAt = '2027-01-06T12:00:00+01:00'),
    },
  });
  expect(await screen.findByText(/Court status unknown/)).toBeOnTheScreen();

  await tap(/Bookings are up to date/);

  expect(await screen.findByText('No bookings')).toBeOnTheScreen();
});

test('a weekly booking is entered, changed, and removed with its later weeks after a question', async () => {
  const lesson = {
    id: 'b',
    courtId: padel.id,
    start: '2027-01-06T19:00:00+01:00',
    end: '2027-01-06T20:00:00+01:00',
    source: 'manual',
    note: 'Les',
    repeats: true,
    weeks: 3,
    courtIds: [padel.id],
  };
  const [book, edit, unbook] = [jest.fn(), jest.fn(), jest.fn()];
  const day = () => ({
    courts: [{ ...padel, fresh: true }],
    bookings: book.mock.calls.map(() => lesson),
    bookedAt: 'here',
    updatedAt: null,
  });
  await renderScreen(<BookingsScreen />, {
    api: {
      'courts.day': day,
      'courts.book': book,
      'courts.editBooking': edit,
      'courts.unbook': unbook,
    },
  });
  await screen.findByText('No bookings');

  await tap('Add a booking');
  await tap('Padel 1', 'checkbox');
  await tap('Repeat: Only this once');
  await act(async () => fireEvent.press(screen.getByText('Every week up to 20 Jan 2027')));
  // An earlier try with other values did arrive, so the next one needs a new id.
  book.mockImplementationOnce(() => refuse('id_already_used'));
  await tap('Save');
  const [[refused]] = book.mock.calls;
  book.mockClear();
  await tap('Save');
  expect(book).toHaveBeenCalledWith(
    expect.objectContaining({ courtIds: [padel.id], date: '2027-01-06', weeks: 3 }),
  );
  expect(book.mock.calls[0][0].id).not.toBe(refused.id);

  await tap('19:00–20:00 Les');
  await tap('Later weeks too', 'radio');
  await tap('Edit booking');
  fireEvent.changeText(screen.getByDisplayValue('Les'), 'Jeugdles');
  await tap('Save');
  expect(edit).toHaveBeenCalledWith(
    expect.objectContaining({
      id: 'b',
      from: '19:00',
      weeks: 3,
      note: 'Jeugdles',
      laterWeeksToo: true,
    }),
  );

  await tap('19:00–20:00 Les');
  await tap('Later weeks too', 'radio');
  await tap('Remove this week and later weeks');
  expect(unbook).not.toHaveBeenCalled();
  await tap('Remove');
  expect(unbook).toHaveBeenCalledWith({ id: 'b', laterWeeksToo: true, allCourts: true });
});
