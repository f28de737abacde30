import { forMember, forSlowWork } from '../../platform/http/implement';
import { readClubmatePage, setFavourite } from './clubmate-page';
import { searchClubmates } from './clubmates';
import { readEntry, searchEntries } from './entries';
import { addEntry, removeEntry, setAdmin } from './list';
import { readMe } from './me';
import { readPhoto, savePhoto, shrinkPhoto } from './photos';
import { readProfileStart, setLanguage } from './profile';

const route = forMember.members;

export const membersRoutes = {
  me: route.me.handler(({ context }) => readMe(context.scope)),
  levels: route.levels.handler(({ context }) => readProfileStart(context.scope)),
  setLanguage: route.setLanguage.handler(({ context, input }) =>
    setLanguage(context.scope, input.language),
  ),

  setPhoto: forSlowWork.members.setPhoto.handler(async ({ context, input }) => {
    const jpeg = await shrinkPhoto(Buffer.from(input.content, 'base64'));
    await context.transact('write', (scope) => savePhoto(scope, jpeg));
  }),
  removePhoto: route.removePhoto.handler(({ context }) => savePhoto(context.scope, null)),
  photo: route.photo.handler(async ({ context, input }) => {
    const jpeg = await readPhoto(context.scope, input.id);
    context.reply.header('cache-control', 'private, max-age=86400, immutable');
    return { jpeg: jpeg.toString('base64') };
  }),
  clubmate: route.clubmate.handler(({ context, input }) =>
    readClubmatePage(context.scope, input.id),
  ),
  setFavourite: route.setFavourite.handler(({ context, input }) =>
    setFavourite(context.scope, input.id, input.favourite),
  ),
  clubmates: route.clubmates.handler(({ context, input }) => searchClubmates(context.scope, input)),

  list: route.list.handler(({ context, input }) => searchEntries(context.scope, input)),
  entry: route.entry.handler(({ context, input }) => readEntry(context.scope, input.federationNo)),
  add: route.add.handler(({ context, input }) => addEntry(context.scope, input)),
  remove: route.remove.handler(({ context, input }) =>
    removeEntry(context.scope, input.federationNo),
  ),
  setAdmin: route.setAdmin.handler(({ context, input }) =>
    setAdmin(context.scope, input.federationNo, input.isAdmin),
  ),
};
