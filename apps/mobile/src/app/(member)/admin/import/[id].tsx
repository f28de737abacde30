export { PastImportScreen as default } from '@/features/imports/past-import-screen';
