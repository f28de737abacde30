export { BlockedScreen as default } from '@/features/safety/blocked-screen';
