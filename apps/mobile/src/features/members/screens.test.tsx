import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import picker from 'react-native-image-crop-picker';
import { refuse, renderScreen, tom } from '@/testing/render-screen';
import { AdminScreen } from '../admin/admin-screen';
import { EditProfileScreen } from './edit-profile-screen';
import { EntryScreen } from './entry-screen';
import { SetupScreen } from './setup-screen';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-image-crop-picker', () => ({
  __esModule: true,
  default: { openPicker: jest.fn() },
}));

const NO_LEVELS = { items: [], listed: {}, gender: null };

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('a cropped photo is sent, and a refused permission is explained', async () => {
  const setPhoto = jest.fn();
  await renderScreen(<SetupScreen />, {
    me: { sports: [] },
    api: { 'members.levels': () => NO_LEVELS, 'members.setPhoto': setPhoto },
  });
  jest
    .mocked(picker.openPicker)
    .mockRejectedValueOnce({ code: 'E_NO_LIBRARY_PERMISSION' })
    .mockResolvedValueOnce({ data: 'anBlZw==' });
  await press(/Add a photo/);
  expect(await screen.findByText(/Allow access to your photos/)).toBeOnTheScreen();
  await press(/Add a photo/);
  await waitFor(() => expect(setPhoto).toHaveBeenCalledWith({ content: 'anBlZw==' }));
});

test('a rated sport offers no level, and a dropped one comes back at its own', async () => {
  const save = jest.fn();
  const items = [
    { sport: 'tennis', selfLevel: 3, locked: true },
    { sport: 'padel', selfLevel: 3, locked: false },
    { sport: 'pickleball', selfLevel: 5, locked: true },
  ].map((item) => ({ ...item, singlesRating: null, doublesRating: null }));
  await renderScreen(<EditProfileScreen />, {
    api: { 'members.levels': () => ({ ...NO_LEVELS, items }), 'members.saveProfile': save },
  });
  fireEvent.press(await screen.findByRole('checkbox', { name: /Pickleball/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Improver' }));
  await press('Save');
  await waitFor(() => expect(router.dismissTo.mock.calls).toEqual([['/profile']]));
  expect(save.mock.calls[0][0].sports).toMatchObject([
    { sport: 'tennis', selfLevel: 3 },
    { sport: 'padel', selfLevel: 2 },
    { sport: 'pickleball', selfLevel: 5 },
  ]);
});

test('an old profile form keeps what another device changed meanwhile', async () => {
  const save = jest.fn();
  const level = (sport, selfLevel) => ({
    sport,
    selfLevel,
    locked: false,
    singlesRating: null,
    doublesRating: null,
  });
  let [name, items] = ['Tom Visser', [level('tennis', 3), level('padel', 3)]];
  await renderScreen(<EditProfileScreen />, {
    api: {
      'members.me': () => ({ ...tom, name, sports: items }),
      'members.levels': () => ({ ...NO_LEVELS, items }),
      'agenda.get': () => ({ matches: [], games: [], challenges: [], duoInvites: [] }),
      'duos.mine': () => ({ duos: [], invites: [] }),
      'members.saveProfile': save,
    },
  });
  fireEvent.press(await screen.findByRole('checkbox', { name: /Padel/ }));
  [name, items] = ['Tommy', [level('tennis', 4), level('padel', 3), level('pickleball', 2)]];
  await press('Save');
  await waitFor(() => expect(save).toHaveBeenCalled());
  expect(save.mock.calls[0][0]).toMatchObject({
    name: 'Tommy',
    sports: [
      { sport: 'tennis', selfLevel: 4 },
      { sport: 'pickleball', selfLevel: 2 },
    ],
  });
});

test("a new profile starts from the list's rating and gender, and refuses a rating of 11", async () => {
  const save = jest.fn();
  const levels = { items: [], listed: { tennisSingles: 5.5 }, gender: 'female' };
  await renderScreen(<SetupScreen />, {
    me: { sports: [] },
    api: { 'members.levels': () => levels, 'members.saveProfile': save },
  });
  fireEvent.press(await screen.findByRole('checkbox', { name: /Tennis/ }));
  expect(screen.queryByRole('radio', { name: 'Expert' })).toBeNull();
  fireEvent.changeText(screen.getByLabelText('KNLTB doubles rating'), '11');
  await press('Continue');
  expect(await screen.findByText('Enter a number from 1 (the best) to 9')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('KNLTB doubles rating'), '6,25');
  await press('Continue');
  await waitFor(() => expect(save).toHaveBeenCalledTimes(1));
  expect(save.mock.calls[0][0]).toMatchObject({
    gender: 'female',
    sports: [{ sport: 'tennis', singlesRating: 5.5, doublesRating: 6.25 }],
  });
});

test('releasing a number asks first, and a refusal is explained', async () => {
  const person = { id: 'marijke', name: 'Marijke', photoId: null };
  const entry = {
    ...{ federationNo: '12345678', fullName: 'Marijke Smit', email: null, birthDate: null },
    ...{ active: true, isAdmin: true, needsCode: true, gender: null, ratings: {}, lastDay: null },
    claim: { person, at: '2027-01-01T12:00:00+01:00', withCode: false, confirmed: true },
  };
  const release = jest.fn(() => refuse('last_admin'));
  await renderScreen(<EntryScreen />, {
    params: { federationNo: '12345678' },
    api: { 'members.entry': () => entry, 'members.release': release },
  });
  await press('Release number');
  await screen.findByText("Release Marijke Smit's number?");
  expect(release).not.toHaveBeenCalled();
  fireEvent.press(screen.getAllByRole('button', { name: 'Release number' }).at(-1));
  expect(await screen.findByText(/The club needs an admin/)).toBeOnTheScreen();
});

test('the checklist counts what is done, and leads to the next step', async () => {
  const progress = { hasContact: true, hasBookings: false, courts: 0, listed: 240, registered: 1 };
  await renderScreen(<AdminScreen />, {
    api: { 'clubs.progress': () => progress, 'overview.attention': () => ({ items: [] }) },
  });
  expect(await screen.findByText('2 of 5 done')).toBeOnTheScreen();
  await press(/Add your courts/);
  expect(router.push).toHaveBeenCalledWith('/admin/courts');
});
