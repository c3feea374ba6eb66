// Starts PostgreSQL and an S3 store on loopback for `npm run test:full`.
const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const { createServer } = require('node:net');
const { tmpdir } = require('node:os');
const { delimiter, join } = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { AwsClient } = require('aws4fetch');
const pg = require('pg');

const LOOPBACK = '127.0.0.1';
const KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

/** On PATH, where Debian puts PostgreSQL, or where .ci/install-programs puts seaweedfs. */
function program(name) {
  const debian = '/usr/lib/postgresql';
  const versions = fs.existsSync(debian) ? fs.readdirSync(debian) : [];
  const found = [
    ...process.env.PATH.split(delimiter),
    ...versions.map(version => join(debian, version, 'bin')),
    '/opt/site-records-tools/seaweedfs/bin',
  ]
    .map(folder => join(folder, name))
    .find(path => fs.existsSync(path));
  if (!found) {
    throw new Error(
      `These tests need ${name}. On Debian, .ci/install-programs installs it.`,
    );
  }
  return found;
}

async function freePorts(count) {
  const holders = Array.from({ length: count }, () =>
    createServer().listen(0, LOOPBACK),
  );
  await Promise.all(holders.map(holder => once(holder, 'listening')));
  const ports = holders.map(holder => holder.address().port);
  await Promise.all(holders.map(holder => once(holder.close(), 'close')));
  return ports;
}

async function untilItWorks(attempt) {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt();
    } catch (error) {
      if (tries === 300) {
        throw error;
      }
      await sleep(300);
    }
  }
}

function launch(folder, command, args, user = {}) {
  const child = spawn(command, args, { cwd: folder, stdio: 'ignore', ...user });
  globalThis.SERVICES.push({ child, folder });
}

async function startPostgres(port) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'site-records-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : {};
  if (nobody.uid) {
    fs.chownSync(folder, nobody.uid, nobody.gid);
  }
  const init = [
    '-D',
    folder,
    '-U',
    'test',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-sync',
  ];
  execFileSync(program('initdb'), init, {
    cwd: folder,
    stdio: 'pipe',
    ...nobody,
  });
  launch(
    folder,
    program('postgres'),
    ['-D', folder, '-h', LOOPBACK, '-p', port, '-k', folder],
    nobody,
  );
  const url = `postgres://test@${LOOPBACK}:${port}`;
  await untilItWorks(async () => {
    const client = new pg.Client(`${url}/postgres`);
    await client.connect();
    await client.end();
  });
  process.env.TEST_POSTGRES_URL = url;
}

async function startS3(ports) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'site-records-s3-'));
  const credentials = [
    { accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey },
  ];
  const identities = [
    { name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  fs.writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const portFlags = ['s3', 'master', 'volume', 'filer'].flatMap((part, i) => [
    `-${part}.port=${ports[2 * i]}`,
    `-${part}.port.grpc=${ports[2 * i + 1]}`,
  ]);
  launch(folder, program('weed'), [
    'server',
    `-dir=${folder}`,
    `-ip=${LOOPBACK}`,
    `-ip.bind=${LOOPBACK}`,
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=256',
    '-volume.max=20',
    '-s3',
    '-s3.config=s3.json',
    '-s3.port.iceberg=0',
    ...portFlags,
  ]);
  const settings = {
    S3_ENDPOINT: `http://${LOOPBACK}:${ports[0]}`,
    S3_BUCKET: 'site-records',
    S3_ACCESS_KEY_ID: KEYS.accessKeyId,
    S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
  };
  const s3 = new AwsClient({
    ...KEYS,
    service: 's3',
    region: 'us-east-1',
    retries: 0,
  });
  const bucket = `${settings.S3_ENDPOINT}/${settings.S3_BUCKET}`;
  await untilItWorks(async () => {
    await (await s3.fetch(bucket, { method: 'PUT' })).text();
    const reply = await s3.fetch(`${bucket}/ready`, {
      method: 'PUT',
      body: 'ready',
    });
    if (!reply.ok) {
      throw new Error(await reply.text());
    }
  });
  process.env.TEST_S3_SETTINGS = JSON.stringify(settings);
}

module.exports = async () => {
  globalThis.SERVICES = [];
  const [port, ...more] = await freePorts(9);
  try {
    await Promise.all([startPostgres(port), startS3(more)]);
  } catch (error) {
    await require('./stop')();
    throw error;
  }
};
