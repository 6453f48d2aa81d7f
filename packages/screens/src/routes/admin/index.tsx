export { AdminScreen as default } from '../../admin/admin-screen';
