export { ProfileScreen as default } from '@/features/members/profile-screen';
