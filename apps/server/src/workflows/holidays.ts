/** A holiday in Availability answers for a member in their groups. */
import { removeException, saveException } from '../features/availability/exceptions';
import { followHolidays } from '../features/groups/other-plans';
import { forMember } from '../platform/http/implement';

const route = forMember.availability;

export const holidayRoutes = {
  saveException: route.saveException.handler(async ({ context: { scope }, input }) => {
    await saveException(scope, input);
    await followHolidays(scope, scope.memberId);
  }),

  removeException: route.removeException.handler(async ({ context: { scope }, input }) => {
    await removeException(scope, input.id);
    await followHolidays(scope, scope.memberId);
  }),
};
