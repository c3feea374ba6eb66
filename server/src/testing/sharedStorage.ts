import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Settings for a new, empty database on the PostgreSQL that `test:full` starts, with its S3 store. */
export async function sharedStorage() {
  const { TEST_POSTGRES_URL, TEST_S3_SETTINGS } = process.env;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(`${TEST_POSTGRES_URL}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return {
    DATABASE_URL: `${TEST_POSTGRES_URL}/${name}`,
    ...JSON.parse(TEST_S3_SETTINGS),
  };
}
