export { BookingImportScreen as default } from '@/features/imports/booking-import-screen';
