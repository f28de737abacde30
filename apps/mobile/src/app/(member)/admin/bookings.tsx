export { BookingsScreen as default } from '@/features/courts/bookings-screen';
