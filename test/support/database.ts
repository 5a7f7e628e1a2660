import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { readDatabaseUrl, replaceDatabaseName } from '@midmak/dev/server/databaseUrl';

export async function runSql(databaseUrl, text, values = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database beside the one that DATABASE_URL names: a copy of `templateName`, or an empty one. */
export async function createScratchDatabase(templateName = 'template0') {
  const name = `midmak_test_${randomBytes(6).toString('hex')}`;
  const adminUrl = replaceDatabaseName(readDatabaseUrl(), 'postgres');
  await runSql(adminUrl, `create database ${name} encoding 'UTF8' template ${templateName}`);
  return {
    name,
    url: replaceDatabaseName(adminUrl, name),
    drop: () => runSql(adminUrl, `drop database ${name} with (force)`),
  };
}

/** Every row of the application's tables, as one text. */
export async function dumpTables(databaseUrl) {
  const [{ dump }] = await runSql(
    databaseUrl,
    "select schema_to_xml('public', false, false, '')::text as dump",
  );
  return dump;
}
