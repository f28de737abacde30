export { ComposeScreen as default } from '@/features/challenges/compose-screen';
