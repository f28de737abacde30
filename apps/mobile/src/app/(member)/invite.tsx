export { InviteByNameScreen as default } from '@/features/invitations/by-name-screen';
