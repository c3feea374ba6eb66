import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { recordTypeOf } from '@site-records/domain';
import fc from 'fast-check';
import { EVERY_TABLE } from '../../testing/everyTable';
import {
  CREATED_TABLES,
  creationOf,
  furnishedJob,
} from '../../testing/furnishedJob';
import { testServer } from '../../testing/testServer';

let server, admin, job, cursor;
beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  job = await furnishedJob(admin);
});
afterAll(() => server.stop());

async function send(path, body, headers = {}) {
  const reply = await fetch(server.url + path, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      ...headers,
    },
    body,
  });
  return { status: reply.status, ...(await reply.json()) };
}

/** The path to each value of a payload, and to each field that it could have had. */
function pathsIn(fields, values) {
  return Object.entries(fields)
    .filter(([, { is }]) => is.setBy !== 'server')
    .flatMap(([name, { is }]) => {
      const row = is.shape.kind === 'group' && values[name]?.[0];
      const within = row ? pathsIn(is.shape.fields, row) : [];
      return [[name], ...within.map(path => [name, 0, ...path])];
    });
}

function withValue(values, [name, ...rest], value) {
  const copy = Array.isArray(values) ? [...values] : { ...values };
  copy[name] = rest.length > 0 ? withValue(values[name], rest, value) : value;
  return copy;
}

const pathsOf = ({ table, payload }) =>
  pathsIn(recordTypeOf(table).fields, payload);

test.each([
  ['JSON that is cut short', '{"items": [', {}],
  ['no body', '', {}],
  ['null', 'null', {}],
  ['a key that would change a prototype', '{"__proto__": {"items": []}}', {}],
  ['another type of content', 'items', { 'content-type': 'application/xml' }],
  ['gzip that is not', '{"items": []}', { 'content-encoding': 'gzip' }],
  [
    'gzip that is cut short',
    gzipSync('{"items": []}').subarray(0, 20),
    { 'content-encoding': 'gzip' },
  ],
  ['an unknown encoding', '{"items": []}', { 'content-encoding': 'lzma' }],
])('%s is refused from the catalogue', async (_what, body, headers) => {
  for (const path of ['/sync/push', '/auth/code', '/files']) {
    expect(await send(path, body, headers)).toEqual({
      status: body === 'null' ? 422 : 400,
      code: body === 'null' ? 'invalid' : 'malformed',
      message: expect.any(String),
    });
  }
});

test.each([
  ['/auth/code', { email: 7 }, 'email'],
  ['/auth/code', { email: 'a\0@example.com' }, 'email'],
  ['/auth/code', { email: 'a@example.com\r\nBcc: b@example.com' }, 'email'],
  ['/auth/verify', { email: 'a@example.com', code: 123456 }, 'code'],
  ['/auth/switch', { companyId: '\0' }, 'companyId'],
  ['/companies', { name: 'A\0', displayName: 'Sam' }, 'name'],
  ['/sync/push', { items: {} }, 'items'],
  ['/sync/push', { items: [{ id: '\0' }] }, 'items.0.id'],
  [
    '/sync/push',
    { items: [], device: { id: 'a', label: '\0' } },
    'device.label',
  ],
  ['/sync/push', { items: [], sentAt: 'today' }, 'sentAt'],
  ['/sync/pull?since=a&since=b', undefined, 'since'],
  [
    '/files',
    { id: randomUUID(), projectId: randomUUID(), kind: 'photo', size: -1 },
    'size',
  ],
  ['/files/%00', undefined, 'id'],
  ['/files/..%2F..%2Frecords.sqlite', undefined, 'id'],
])('%s with %j names %s', async (path, body, name) => {
  expect(await send(path, JSON.stringify(body))).toEqual({
    status: 422,
    code: 'invalid',
    message: expect.stringContaining(name),
  });
});

test('an address that cannot be decoded is refused from the catalogue', async () => {
  expect(await send('/files/%E0%A4%A')).toEqual({
    status: 400,
    code: 'malformed',
    message: expect.any(String),
  });
});

test.each(CREATED_TABLES)(
  'in each field of %s, a wrong type or a NUL is refused by name',
  async table => {
    const item = creationOf(table, job);
    const tries = pathsOf(item)
      // A form's files are worked out from its answers.
      .filter(([name]) => `${table}.${name}` !== 'formEntry.fileIds')
      .flatMap(path => ['a\0b', [[true]]].map(value => ({ path, value })));
    const results = await admin.push(
      ...tries.map(({ path, value }) => ({
        ...item,
        payload: withValue(item.payload, path, value),
      })),
    );
    const unnamed = tries
      .map((one, i) => ({ ...one, ...results[i] }))
      .filter(
        ({ status, message, path }) =>
          status !== 422 || !message.includes(path.join('.')),
      );
    expect(unnamed).toEqual([]);
  },
);

test('a value nested too deep for the stack is refused in every field', async () => {
  const deep = '['.repeat(20_000) + ']'.repeat(20_000);
  for (const table of CREATED_TABLES) {
    const item = creationOf(table, job);
    const items = pathsOf(item).map(path => ({
      ...item,
      id: randomUUID(),
      payload: withValue(item.payload, path, 'DEEP'),
    }));
    const { results } = await send(
      '/sync/push',
      JSON.stringify({ items }).replaceAll('"DEEP"', deep),
    );
    expect([table, ...new Set(results.map(result => result.status))]).toEqual([
      table,
      422,
    ]);
  }
});

const AWKWARD = [
  ...[
    '',
    ' ',
    '\ud83d',
    'é'.repeat(4000),
    'constructor',
    "'); drop table records; --",
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '2999-12-31T23:59:59-23:59',
    '1000-01-01T00:00+23:59',
  ],
  ...[
    0,
    -1,
    0.5,
    1e308,
    2 ** 53,
    true,
    null,
    [],
    [null],
    {},
    [{}],
    [{ id: {} }],
  ],
];

test.each(Object.keys(EVERY_TABLE))(
  'no payload for %s gives a 500, or stores a NUL',
  async table => {
    const item = creationOf(table, job);
    const paths = [['createdAt'], ...pathsOf(item)];
    const ids = Object.values(job).filter(value => typeof value === 'string');
    const anyValue = fc.oneof(
      fc.constantFrom(...AWKWARD, ...ids),
      fc.jsonValue({ maxDepth: 3 }),
    );
    const anyEdits = fc.array(fc.tuple(fc.constantFrom(...paths), anyValue), {
      maxLength: 2,
    });
    const creates = paths.flatMap(path =>
      AWKWARD.map(value => {
        const fresh = creationOf(table, job);
        return { ...fresh, payload: withValue(fresh.payload, path, value) };
      }),
    );
    const updates = fc
      .sample(anyEdits, { seed: 3, numRuns: 100 })
      .map(edits => ({
        ...item,
        op: 'update',
        payload: Object.fromEntries(
          edits.map(([path, value]) => [
            path[0],
            withValue(item.payload, path, value)[path[0]],
          ]),
        ),
      }));
    const results = await admin.push(item, ...creates, ...updates);
    expect(
      results.filter(
        ({ status }) => ![200, 403, 409, 422, 424].includes(status),
      ),
    ).toEqual([]);
    const pulled = await admin.pull(cursor);
    ({ cursor } = pulled);
    expect(JSON.stringify(pulled)).not.toContain('\\u0000');
  },
);
