import { Client } from 'pg';

import { databaseName, getDatabaseUrl } from './settings';

const PROCESSING_LOCK_ID = 1;

export async function runWithDatabase(name: string, run: (client: Client) => Promise<unknown>) {
  const client = new Client(getDatabaseUrl(name));
  await client.connect();
  await run(client).finally(() => client.end());
}

/** Keeps every report in `processing` until `run` ends, by blocking the worker's final update. */
export function runWhileProcessing(run: () => Promise<void>) {
  return runWithDatabase(databaseName, async (client) => {
    await client.query(`
      CREATE OR REPLACE FUNCTION wait_for_processing_lock() RETURNS trigger LANGUAGE plpgsql AS
        'BEGIN PERFORM pg_advisory_xact_lock_shared(${PROCESSING_LOCK_ID}); RETURN NEW; END';
      CREATE OR REPLACE TRIGGER wait_for_processing_lock BEFORE UPDATE ON reports FOR EACH ROW
        WHEN (OLD.status = 'processing' AND NEW.status <> 'processing')
        EXECUTE FUNCTION wait_for_processing_lock();
      SELECT pg_advisory_lock(${PROCESSING_LOCK_ID})`);
    await run();
  });
}

/** Alters the stored ciphertext, so that the report fails the server's integrity check. */
export function corruptReport(reportId: string) {
  return runWithDatabase(databaseName, (client) =>
    client.query(`UPDATE reports SET ciphertext = ciphertext || 'x' WHERE id = $1`, [reportId]),
  );
}
