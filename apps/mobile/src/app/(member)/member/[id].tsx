export { MemberScreen as default } from '@/features/feed/member-screen';
