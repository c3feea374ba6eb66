import { createHash, randomUUID } from 'node:crypto';
import { UNASKED_RESTORES } from './restoredCompany';

/** Calls the API as any program would. `session` is the reply of a sign-in. */
export function apiClient(url, session = {}) {
  async function call(method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(session.token && { authorization: `Bearer ${session.token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  const client = {
    ...session,
    get: path => call('GET', path),
    post: (path, body) => call('POST', path, body),

    /** Pushes items, giving each an id unless it has one, and returns their results. */
    async push(...items) {
      const reply = await client.post('/sync/push', {
        items: items.map(item => ({ id: randomUUID(), ...item })),
      });
      return reply.body.results;
    },

    /** Creates a record that must be accepted, and returns its id. */
    async create(table, payload, recordId = randomUUID()) {
      const [result] = await client.push({
        op: 'create',
        table,
        recordId,
        payload,
      });
      expect(result).toEqual({ id: result.id, status: 200 });
      return recordId;
    },

    async update(table, recordId, payload, baseSeq) {
      const [result] = await client.push({
        op: 'update',
        table,
        recordId,
        payload,
        baseSeq,
      });
      return result;
    },

    /** Every page after `since`. */
    async pull(since = '') {
      const all = { records: [], removed: [], cursor: since, more: true };
      while (all.more) {
        const { body } = await client.get(`/sync/pull?since=${all.cursor}`);
        all.records.push(
          ...body.records.filter(({ id }) => !UNASKED_RESTORES.has(id)),
        );
        all.removed.push(...body.removed);
        Object.assign(all, { cursor: body.cursor, more: body.more });
      }
      return all;
    },

    /** A table's records, each with its `seq`. */
    async all(table) {
      return (await client.pull()).records
        .filter(record => record.table === table)
        .map(({ data, seq }) => ({ ...data, seq }));
    },

    async one(table, id) {
      return (await client.all(table)).find(record => record.id === id);
    },

    announce(projectId, kind, bytes, id = randomUUID(), path = '/files') {
      const sha256 = createHash('sha256').update(bytes).digest('hex');
      return client.post(path, {
        id,
        projectId,
        kind,
        size: bytes.length,
        sha256,
      });
    },

    /** The three steps of an upload. Returns the id, and the reply of the last step. */
    async upload(projectId, kind, bytes, id = randomUUID()) {
      const { body } = await client.announce(projectId, kind, bytes, id);
      await (
        await fetch(body.uploadUrl, { method: 'PUT', body: bytes })
      ).text();
      return { id, ...(await client.post(`/files/${id}/complete`)) };
    },

    async download(id) {
      const { body } = await client.get(`/files/${id}`);
      return Buffer.from(await (await fetch(body.downloadUrl)).arrayBuffer());
    },
  };
  return client;
}
