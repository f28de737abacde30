export { MemberListScreen as default } from '@/features/members/list-screen';
