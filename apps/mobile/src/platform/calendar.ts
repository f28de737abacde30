import type { CalendarEvent } from '@clubmatch/contract/calendar';
import { MINUTE } from '@clubmatch/domain/dates';
import * as calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** Opens the phone's own form for a new event, filled in. In a browser it downloads the file. */
export async function addToCalendar({ title, start, minutes, location, url }: CalendarEvent) {
  // Unlike the newer interface, this one needs no access to calendars, except before iOS 17.
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17)
    await calendar.requestCalendarPermissionsAsync();
  const startDate = new Date(start);
  const endDate = new Date(+startDate + minutes * MINUTE);
  await calendar.createEventInCalendarAsync({ title, startDate, endDate, location, notes: url });
}
