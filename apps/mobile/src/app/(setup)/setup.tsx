export { SetupScreen as default } from '@/features/members/setup-screen';
