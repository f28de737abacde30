import { useAction } from '@/client/action';
import { useQuery } from '@/client/query';

export const useCalendarLink = () => useQuery('calendar.get');
export const useRenewLink = () => useAction('calendar.renew');
export const useRevokeLink = () => useAction('calendar.revoke');
/** Asked for at the tap, so that it is the match as it now stands. */
export const useCalendarEvent = () => useAction('calendar.event');
