export { NewcomerScreen as default } from '@/features/accounts/newcomer-screen';
