export { MemberImportScreen as default } from '@/features/imports/member-import-screen';
