import { forMember } from '../../platform/http/implement';
import { readMe } from './me';

export const membersRoutes = {
  me: forMember.members.me.handler(({ context }) => readMe(context.scope)),
};
