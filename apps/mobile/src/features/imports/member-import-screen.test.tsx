import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickFile } from '@/platform/files';
import { renderScreen } from '@/testing/render-screen';
import { MemberImportScreen } from './member-import-screen';

jest.mock('@/platform/files', () => ({ pickFile: jest.fn() }));

const none = { count: 0, items: [] };
const entry = {
  number: '12345678',
  name: 'Sanne',
  email: null,
  birthDate: null,
  active: true,
  gender: null,
  ratings: {},
  lastDay: null,
};
const report = {
  refusal: null,
  layout: null,
  problems: { ...none, rowsLeftOut: 0 },
  added: none,
  changed: none,
  unchanged: 3,
  absent: { count: 1, items: [entry] },
  adminsKept: [],
  shutOut: none,
  plansEnding: none,
};
const losses = {
  shutOut: { count: 1, items: [{ ...entry, becomes: 'inactive', registered: true }] },
  plansEnding: {
    count: 1,
    items: [{ kind: 'duo', sport: 'padel', start: null, players: ['Sanne', 'Bram'] }],
  },
};

async function choose(size: number, api: object) {
  const readBase64 = () => Promise.resolve('YQ==');
  jest.mocked(pickFile).mockResolvedValue({ name: 'leden.csv', size, readBase64 });
  await renderScreen(<MemberImportScreen />, { api });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Choose a file' })));
}

test('the absent are deactivated only after a choice and a confirmation', async () => {
  const save = jest.fn(() => report);
  await choose(10, {
    'imports.previewMembers': ({ deactivateAbsent }) => ({
      ...report,
      ...(deactivateAbsent && losses),
    }),
    'imports.importMembers': save,
  });
  expect(await screen.findByRole('button', { name: 'Nothing to change' })).toBeDisabled();

  fireEvent.press(screen.getByRole('checkbox', { name: /Deactivate these members/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Import members' }));
  const confirmation = await screen.findByRole('button', { name: 'Import anyway' });
  expect(screen.getByText('Sanne and Bram')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
  fireEvent.press(confirmation);
  await waitFor(() =>
    expect(save).toHaveBeenCalledWith({ content: 'YQ==', deactivateAbsent: true }),
  );
  expect(await screen.findByText('Imported: 0 new, 1 changed')).toBeOnTheScreen();
});

test('a file past the limit is refused without being sent', async () => {
  const preview = jest.fn();
  await choose(11e6, { 'imports.previewMembers': preview });
  expect(await screen.findByText('The file is larger than 10 MB.')).toBeOnTheScreen();
  expect(preview).not.toHaveBeenCalled();
});
