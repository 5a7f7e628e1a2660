import { tsImport } from 'tsx/esm/api';

/** Migrates once the database that each test server copies. */
export default async function createTemplate() {
  const { createScratchDatabase } = await tsImport('../database', import.meta.url);
  const { migrateDatabase } = await tsImport('@midmak/server/db/migrate', import.meta.url);
  const database = await createScratchDatabase();
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  globalThis.templateDatabase = database;
  process.env.TEST_TEMPLATE_DATABASE = database.name;
}
