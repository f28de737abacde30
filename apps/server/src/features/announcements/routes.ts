import { isRepeat } from '../../platform/client-ids';
import { forMember } from '../../platform/http/implement';
import { listPinned, postAnnouncement, removeAnnouncement } from './announcements';

const route = forMember.announcements;

export const announcementsRoutes = {
  pinned: route.pinned.handler(async ({ context }) => ({ items: await listPinned(context.scope) })),
  post: route.post.handler(async ({ context: { scope }, input }) => {
    if (!(await isRepeat(scope, input.id, input))) await postAnnouncement(scope, input);
  }),
  remove: route.remove.handler(({ context, input }) => removeAnnouncement(context.scope, input.id)),
};
