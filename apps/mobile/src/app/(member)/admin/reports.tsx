export { ConductReportsScreen as default } from '@/features/safety/conduct-reports-screen';
