export { OwnDeletionScreen as default } from '@/features/accounts/deletion-screens';
