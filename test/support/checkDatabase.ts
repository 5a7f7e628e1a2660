import { createScratchDatabase } from './database';

/** Exits with status 1 unless the tests can create their databases. */
try {
  await (await createScratchDatabase()).drop();
} catch (error) {
  console.error(`The PostgreSQL server of DATABASE_URL is not usable: ${error.message}`);
  process.exitCode = 1;
}
