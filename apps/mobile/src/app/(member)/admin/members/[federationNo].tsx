export { EntryScreen as default } from '@/features/members/entry-screen';
