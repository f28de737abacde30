export { EditGroupScreen as default } from '@/features/groups/edit-group-screen';
