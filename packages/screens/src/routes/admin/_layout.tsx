export { AdminLayout as default } from '../../admin/admin-layout';

/** Back from an admin screen that was opened by its address leads to the admin menu. */
export const unstable_settings = { anchor: 'index' };
