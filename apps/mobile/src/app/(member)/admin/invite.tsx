export { InviteScreen as default } from '@/features/clubs/invite-screen';
