export { UserScreen as default } from '../../../admin/user-screen';
