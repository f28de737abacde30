export { InterestScreen as default } from '@/features/clubs/interest-screen';
