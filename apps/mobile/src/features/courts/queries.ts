import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

const changesCourts = { invalidates: ['find', 'agenda', 'matches', 'clubs'] } as const;

export const useCourts = () => useQuery('courts.list', undefined);
export const useCourtDay = (date: string) => useQuery('courts.day', { date });

export const useSaveCourt = () => useAction('courts.save', changesCourts);
export const useRemoveCourt = () => useAction('courts.remove', changesCourts);
export const useBook = () => useAction('courts.book', changesCourts);
export const useEditBooking = () => useAction('courts.editBooking');
export const useSetBookingPlace = () => useAction('courts.setBookingPlace');
export const useUnbook = () => useAction('courts.unbook', changesCourts);
export const useVouch = () => useAction('courts.vouch', changesCourts);
