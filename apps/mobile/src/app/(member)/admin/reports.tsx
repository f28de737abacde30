export { ReportsScreen as default } from '@/features/safety/reports-screen';
