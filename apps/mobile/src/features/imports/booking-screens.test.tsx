import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { pickFile } from '@/platform/files';
import { refuse, renderScreen } from '@/testing/render-screen';
import { BookingFeedScreen } from './booking-feed-screen';
import { BookingImportScreen } from './booking-import-screen';

jest.mock('@/platform/files', () => ({ pickFile: jest.fn() }));

const court = (id, name) => ({
  id,
  name,
  sport: 'tennis',
  opens: '07:00',
  closes: '23:00',
  linkedIds: [],
});
const courts = [court('one', 'Baan 1'), court('two', 'Baan 2')];
const problems = { count: 0, items: [], rowsLeftOut: 0 };

async function press(name, role = 'button', inside = screen) {
  const control = await inside.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function mapCentre() {
  await press(/Centre/);
  await press(/Baan 2/, 'checkbox', within(screen.getByLabelText('Which court is "Centre"?')));
  await press('Save');
}

describe('importing bookings', () => {
  const reportFor = ({ mapping, coverage }) => ({
    refusal: null,
    layout: null,
    problems,
    courts,
    names: [{ name: 'Centre', bookings: 2, courtIds: mapping?.[0].courtIds ?? null }],
    coverage: {
      courtIds: mapping ? ['one', 'two'] : [],
      from: '2027-01-06',
      to: '2027-01-09',
      ...coverage,
    },
    bookings: { count: mapping ? 2 : 0, items: [] },
    added: { count: mapping ? 2 : 0, items: [] },
    removed: { count: 0, items: [] },
    outside: 0,
    unknownDays: 0,
  });

  async function choose(api) {
    jest
      .mocked(pickFile)
      .mockResolvedValue({ name: 'banen.csv', size: 1, readBase64: async () => 'YQ==' });
    await renderScreen(<BookingImportScreen />, { api });
    await press('Choose a file');
  }

  test('waits for a court for an unknown name, and sends the choices that were previewed', async () => {
    const save = jest.fn(reportFor);
    await choose({ 'imports.previewBookings': reportFor, 'imports.importBookings': save });
    expect(await screen.findByRole('button', { name: 'Import 0 bookings' })).toBeDisabled();

    await mapCentre();
    await press('Baan 1', 'checkbox');
    await press('Import 2 bookings');

    expect(save).toHaveBeenCalledWith({
      content: 'YQ==',
      mapping: [{ name: 'Centre', courtIds: ['two'] }],
      coverage: { courtIds: ['two'] },
    });
    expect(await screen.findByText('2 bookings imported')).toBeOnTheScreen();
  });

  test('choices made during a slow preview are sent together after it', async () => {
    const preview = jest.fn(reportFor);
    await choose({ 'imports.previewBookings': preview });
    let answer;
    preview.mockImplementationOnce(
      (input) => new Promise((resolve) => (answer = () => resolve(reportFor(input)))),
    );

    for (const name of ['Baan 1', 'Baan 2', 'Baan 1']) await press(name, 'checkbox');
    await act(async () => answer());

    expect(preview.mock.calls.map(([input]) => input.coverage?.courtIds)).toEqual([
      undefined,
      ['one'],
      ['two'],
    ]);
  });

  test('a busy server is named, and the file need not be chosen again', async () => {
    const preview = jest.fn(reportFor).mockImplementationOnce(() => refuse('reader_busy'));
    await choose({ 'imports.previewBookings': preview });
    expect(await screen.findByText(/Other files are still being read/)).toBeOnTheScreen();

    await press('Try again');

    expect(await screen.findByText('Centre')).toBeOnTheScreen();
  });
});

describe('the booking feed', () => {
  const synced = {
    url: 'https://banen.example/feed',
    triedAt: '2027-01-06T11:00:00+01:00',
    syncedAt: '2027-01-06T11:00:00+01:00',
    failure: null,
    bookings: 12,
    names: [{ name: 'Centre', bookings: 12, courtIds: null }],
    problems,
  };

  test('is set, and works once its court names are mapped', async () => {
    const state = { courts, feed: null };
    const become = (feed) => ({ ...Object.assign(state, { feed }) });
    await renderScreen(<BookingFeedScreen />, {
      api: {
        'imports.feed': () => ({ ...state }),
        'imports.setFeed': ({ url }) => become({ ...synced, url }),
        'imports.syncFeed': ({ mapping }) =>
          become({ ...synced, names: [{ bookings: 12, ...mapping[0] }] }),
      },
    });
    fireEvent.changeText(await screen.findByLabelText('Feed address'), synced.url);
    await press('Save and sync');
    expect(await screen.findByText('Needs a look')).toBeOnTheScreen();

    await mapCentre();

    expect(await screen.findByText('Working')).toBeOnTheScreen();
    expect(screen.getByText('12 bookings → Baan 2')).toBeOnTheScreen();
  });

  test('asks before an empty feed frees every court', async () => {
    const feed = { ...synced, failure: { code: 'feed_empty', line: null, value: '' } };
    const sync = jest.fn(() => ({ courts, feed: synced }));
    await renderScreen(<BookingFeedScreen />, {
      api: { 'imports.feed': () => ({ courts, feed }), 'imports.syncFeed': sync },
    });

    await press('There really are no bookings');
    expect(sync).not.toHaveBeenCalled();
    await press('Show as free');

    expect(sync).toHaveBeenCalledWith({ confirmEmpty: true });
  });

  test('says why a sync failed, and that the old bookings are kept', async () => {
    const feed = { ...synced, failure: { code: 'feed_status', line: null, value: '503' } };
    await renderScreen(<BookingFeedScreen />, {
      api: { 'imports.feed': () => ({ courts, feed }) },
    });

    expect(await screen.findByText(/answered with error 503/)).toBeOnTheScreen();
    expect(screen.getByText(/The earlier bookings are kept/)).toBeOnTheScreen();
  });
});
