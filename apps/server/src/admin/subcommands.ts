export { buildGazetteerSubcommand } from './build-gazetteer';
export { createAdminSubcommand } from './create-admin';
export { importSubcommand } from './import';
export { migrateSubcommand } from './migrate';
export { runJobsSubcommand } from './run-jobs';
export { verifySubcommand } from './verify';
