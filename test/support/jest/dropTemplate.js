export default async function dropTemplate() {
  await globalThis.templateDatabase.drop();
}
