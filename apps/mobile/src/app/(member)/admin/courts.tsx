export { CourtsScreen as default } from '@/features/courts/courts-screen';
