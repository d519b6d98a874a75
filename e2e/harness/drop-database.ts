import { Client, escapeIdentifier } from 'pg';

import { databaseName, getDatabaseUrl } from './settings';

// The development server creates and migrates the database again.
async function dropDatabase() {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`);
  await client.end();
}

dropDatabase().catch((error) => {
  console.error(`Start PostgreSQL, or set DATABASE_URL to its address (${error.message})`);
  process.exit(1);
});
