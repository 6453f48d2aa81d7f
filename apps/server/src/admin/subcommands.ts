export { migrateSubcommand } from './migrate';
