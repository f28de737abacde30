export { ClubsScreen as default } from '@/features/accounts/clubs-screen';
