export { createAdminSubcommand } from './create-admin';
export { migrateSubcommand } from './migrate';
