export { DateScreen as default } from '@/features/groups/date-screen';
