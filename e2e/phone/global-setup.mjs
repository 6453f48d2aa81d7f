import prepareTemplate from '../support/template.ts';

/** Jest ignores a global setup's return value, so `globalThis` passes the cleanup to the teardown. */
export default async function createTemplateDatabase() {
  globalThis.removeTemplate = await prepareTemplate();
}
