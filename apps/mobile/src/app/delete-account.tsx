export { PublicDeletionScreen as default } from '@/features/accounts/deletion-screens';
