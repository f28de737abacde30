import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Linking } from 'react-native';
import { renderScreen } from '@/testing/render-screen';
import { tap } from '@/testing/tap';
import { AddToCalendar } from './calendar-rows';
import { CalendarScreen } from './calendar-screen';

test('a link is made, handed to a calendar, and switched off after a question', async () => {
  let since = null;
  const api = {
    'calendar.get': () => ({ since }),
    'calendar.renew': () => {
      since = '2027-01-06T12:00:00+01:00';
      return { url: 'https://club.example/a.ics' };
    },
    'calendar.revoke': () => void (since = null),
  };
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(<CalendarScreen />, { api });

  await tap('Make my link');
  await tap('Google Calendar');
  expect(openURL.mock.calls[0][0]).toContain('cid=webcal%3A%2F%2Fclub.example%2Fa.ics');
  await tap('Switch the link off');
  expect(since).not.toBeNull();
  const question = within(await screen.findByLabelText('End your current link?'));
  fireEvent.press(question.getByRole('button', { name: 'Switch the link off' }));

  expect(await screen.findByText('Make my link')).toBeOnTheScreen();
});

test('one match opens the phone’s own form, filled in', async () => {
  const event = {
    title: 'Tennis: Tom vs Daan',
    start: '2027-01-12T19:30:00+01:00',
    minutes: 90,
    location: 'TV De Smash',
    url: 'https://club.example/match/1',
    file: '',
  };
  await renderScreen(<AddToCalendar matchId="1" />, { api: { 'calendar.event': () => event } });

  await tap('Add to calendar');
  await tap(/Only this match/);

  await waitFor(() =>
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: event.title,
      startDate: new Date('2027-01-12T18:30Z'),
      endDate: new Date('2027-01-12T20:00Z'),
      location: event.location,
      notes: event.url,
    }),
  );
});
