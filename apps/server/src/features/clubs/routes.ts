import { forAnyone, forMember } from '../../platform/http/implement';
import { networkOf } from '../../platform/http/network';
import { readAdminLog } from './admin-log';
import { registerInterest } from './interest';
import { readInvitation, renewInvitation } from './invitation';
import { readProgress } from './set-up';
import { readSettings } from './settings';

const route = forMember.clubs;

export const clubsRoutes = {
  registerInterest: forAnyone.clubs.registerInterest.handler(({ context, input }) =>
    registerInterest(context.services, networkOf(context.request), input),
  ),
  progress: route.progress.handler(({ context }) => readProgress(context.scope)),
  invitation: route.invitation.handler(({ context }) => readInvitation(context.scope)),
  renewInvitation: route.renewInvitation.handler(({ context }) => renewInvitation(context.scope)),
  settings: route.settings.handler(async ({ context }) => ({
    ...(await readSettings(context.scope)),
    zones: Intl.supportedValuesOf('timeZone'),
  })),
  log: route.log.handler(({ context, input }) => readAdminLog(context.scope, input.cursor)),
};
