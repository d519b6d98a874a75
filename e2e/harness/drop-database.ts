import { escapeIdentifier } from 'pg';

import { runWithDatabase } from './database';
import { databaseName } from './settings';

// The development server creates and migrates the database again.
runWithDatabase('postgres', (client) =>
  client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`),
).catch((error) => {
  console.error(`Start PostgreSQL, or set DATABASE_URL to its address (${error.message})`);
  process.exit(1);
});
