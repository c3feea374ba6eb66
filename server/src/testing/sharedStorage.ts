import { randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import pg from 'pg';

/** Settings for a new, empty PostgreSQL database on the services that `test:full` starts, with their S3 store. */
export async function sharedStorage() {
  const { TEST_POSTGRES_URL, TEST_S3_ENDPOINT } = process.env;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(`${TEST_POSTGRES_URL}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();

  const [accessKeyId, secretAccessKey, bucket] = [
    'test-key',
    'test-secret',
    'site-records',
  ];
  const s3 = new AwsClient({
    accessKeyId,
    secretAccessKey,
    service: 's3',
    region: 'us-east-1',
  });
  await (
    await s3.fetch(`${TEST_S3_ENDPOINT}/${bucket}`, { method: 'PUT' })
  ).text();
  return {
    DATABASE_URL: `${TEST_POSTGRES_URL}/${name}`,
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  };
}
