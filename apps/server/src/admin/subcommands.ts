export { buildGazetteerSubcommand } from './build-gazetteer';
export { createAdminSubcommand } from './create-admin';
export { migrateSubcommand } from './migrate';
export { verifySubcommand } from './verify';
