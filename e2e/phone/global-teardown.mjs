export default async function dropTemplateDatabase() {
  await globalThis.removeTemplate();
}
