export { NewUserScreen as default } from '../../../admin/new-user-screen';
