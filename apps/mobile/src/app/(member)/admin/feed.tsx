export { BookingFeedScreen as default } from '@/features/imports/booking-feed-screen';
