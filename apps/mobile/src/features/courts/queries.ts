import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

export const useCourts = () => useQuery('courts.list', undefined);
export const useCourtDay = (date: string) => useQuery('courts.day', { date });

export const useSaveCourt = () => useAction('courts.save');
export const useRemoveCourt = () => useAction('courts.remove');
export const useBook = () => useAction('courts.book');
export const useEditBooking = () => useAction('courts.editBooking');
export const useSetBookingPlace = () => useAction('courts.setBookingPlace');
export const useUnbook = () => useAction('courts.unbook');
export const useMarkUpToDate = () => useAction('courts.vouch');
