import { randomUUID } from 'node:crypto';
import { deliveryType, drawingType } from '@site-records/domain';
import fc from 'fast-check';
import { photoBytes } from '../../testing/sampleJob';
import { testServer } from '../../testing/testServer';
import { cursorText, parseCursor } from '../cursor';
import { PAGE_RECORDS } from '../feeds';

let server, admin;
beforeAll(async () => {
  server = await testServer();
});
beforeEach(async () => {
  admin = await server.newCompany();
});
afterAll(() => server.stop());

const newProject = () => admin.create('project', { name: 'Hall' });

const limitedTo = (...projectIds) => ({ allProjects: false, projectIds });

const setAccess = ({ member }, access) =>
  admin.update('member', member.id, access);

/** A client that keeps what it pulls, as docs/api.md says to. */
function mirror(api, order = 'oldest') {
  const held = new Map();
  const one = {
    held,
    cursor: '',
    received: 0,
    async page() {
      const { body } = await api.get(
        `/sync/pull?since=${one.cursor}&order=${order}`,
      );
      for (const [key, data] of held) {
        if (body.removeAll || body.removedProjects.includes(data.projectId)) {
          held.delete(key);
        }
      }
      body.removed.forEach(({ table, id }) => held.delete(`${table}/${id}`));
      body.records.forEach(({ table, id, data }) =>
        held.set(`${table}/${id}`, data),
      );
      one.cursor = body.cursor;
      one.received += body.records.length;
      return body;
    },
    async sync() {
      one.received = 0;
      for (let more = true; more;) {
        ({ more } = await one.page());
      }
      return one;
    },
    of: table =>
      [...held].flatMap(([key, data]) =>
        key.startsWith(`${table}/`) ? [data] : [],
      ),
  };
  return one;
}

/** More records than fit on a page. */
function fill(projectId, type = deliveryType, fields = {}) {
  const { id: createdBy, companyId, createdAt } = admin.member;
  return server.context.ledger.write(companyId, async tx => {
    for (let n = 0; n < PAGE_RECORDS + 100; n++) {
      const head = { id: randomUUID(), companyId, createdBy, createdAt };
      tx.put(type, { ...head, projectId, receivedAt: createdAt, ...fields });
    }
  });
}

const projectsOf = records => new Set(records.map(one => one.projectId));

test.each(['oldest', 'newest'])(
  'gaining a project sends only it, and losing one takes only it, even between pages (%s first)',
  async order => {
    const [a, b, c] = [
      await newProject(),
      await newProject(),
      await newProject(),
    ];
    for (const projectId of [a, b, c]) {
      await fill(projectId);
    }
    const member = await server.newMember(admin, 'member', limitedTo(a));
    const device = await mirror(member, order).sync();
    expect(projectsOf(device.of('delivery'))).toEqual(new Set([a]));

    await setAccess(member, limitedTo(a, b));
    await device.sync();
    // The deliveries, their project and the member's own record.
    expect(device.received).toBe(PAGE_RECORDS + 102);

    await setAccess(member, limitedTo(b, c));
    expect(await device.page()).toMatchObject({
      widened: true,
      more: true,
      removeAll: false,
      removedProjects: [a],
    });
    await setAccess(member, limitedTo(a, c));
    await device.sync();
    expect(device.held).toEqual((await mirror(member).sync()).held);
    expect(projectsOf(device.of('delivery'))).toEqual(new Set([a, c]));

    await setAccess(member, { allProjects: true });
    await device.sync();
    expect(device.received).toBe(PAGE_RECORDS + 102);
    expect(device.held).toEqual((await mirror(admin).sync()).held);
  },
);

test("a subcontractor's records come and go over several pages", async () => {
  const projectId = await newProject();
  await fill(projectId, drawingType, { number: 'A', revisions: [] });
  const tiler = await server.newMember(admin, 'subcontractor');
  const device = await mirror(tiler).sync();

  await setAccess(tiler, { projectIds: [projectId] });
  expect((await device.sync()).of('drawing')).toHaveLength(PAGE_RECORDS + 100);
  await setAccess(tiler, { projectIds: [] });
  expect((await device.sync()).of('drawing')).toEqual([]);
  expect((await tiler.pull()).removed).toEqual([]);
});

test('an admin has every project, whatever their record says', async () => {
  await newProject();
  const other = await server.newMember(admin, 'admin', limitedTo());
  expect(await other.all('project')).toHaveLength(1);
});

test.each(['member', 'subcontractor'])(
  "work that is not a limited %s's gives them nothing, and their pull writes nothing",
  async role => {
    const [own, other] = [await newProject(), await newProject()];
    const member = await server.newMember(admin, role, limitedTo(own));
    const device = await mirror(member).sync();
    const { cursor } = device;
    await admin.create('defect', { projectId: other, title: 'Not theirs' });

    const write = jest.spyOn(server.context.db, 'transaction');
    expect(await device.page()).toMatchObject({
      records: [],
      removed: [],
      cursor,
    });
    await mirror(member).sync();
    expect(write).not.toHaveBeenCalled();
    write.mockRestore();
  },
);

if (!globalThis.ON_SHARED_STORAGE) {
  test.each([
    ['member', 1],
    ['member', 3],
    ['subcontractor', 1],
  ])(
    "a %s with %i projects is served by indexes that pass over nobody else's records",
    async (role, count) => {
      const projectIds = await Promise.all(
        Array.from({ length: count }, newProject),
      );
      await fill(projectIds[0]);
      const member = await server.newMember(
        admin,
        role,
        limitedTo(...projectIds),
      );
      const { db } = server.context;
      const asked = jest.spyOn(db.getExecutor(), 'executeQuery');
      await mirror(member, 'newest').sync();
      const queries = asked.mock.calls.map(([query]) => query);
      asked.mockRestore();

      const steps = [];
      for (const query of queries.filter(one =>
        /"(records|shares)"/.test(one.sql),
      )) {
        const { rows } = await db.executeQuery({
          ...query,
          sql: `explain query plan ${query.sql}`,
        });
        steps.push(...rows.map(row => row.detail));
      }
      const reads = steps.filter(step => /^(SCAN|SEARCH)/.test(step));
      const narrow =
        / (projectId|id|key1)=\?| memberId=\? AND seq>|tableName=\?\)/;
      expect(reads.length).toBeGreaterThan(4);
      expect(reads.filter(step => !narrow.test(step))).toEqual([]);
    },
  );
}

test('after any changes of access, a client that keeps pulling holds just what is theirs', async () => {
  const which = fc.nat(2);
  const step = fc.oneof(
    fc.record({
      role: fc.constantFrom(
        'member',
        'member',
        'subcontractor',
        'subcontractor',
        'admin',
      ),
      allProjects: fc.boolean(),
      projects: fc.subarray([0, 1, 2]),
    }),
    fc.record({ raiseIn: which, theirs: fc.boolean() }),
    fc.record({ reassign: fc.nat(), theirs: fc.boolean() }),
    fc.record({ project: which, status: fc.constantFrom('deleted', 'active') }),
    fc.constant({ pull: true }),
    fc.constant({ pull: true }),
  );
  const bytes = await photoBytes();

  async function play(steps) {
    admin = await server.newCompany();
    const projects = [
      await newProject(),
      await newProject(),
      await newProject(),
    ];
    const photos = [];
    for (const projectId of projects) {
      const id = randomUUID();
      await admin.announce(projectId, 'photo', bytes, id);
      photos.push(id);
    }
    const person = await server.newMember(admin, 'member');
    const device = mirror(person);
    const defects = [];
    for (const one of [...steps, { pull: true }]) {
      const assigneeMemberId = one.theirs ? person.member.id : null;
      if (one.role) {
        const { role, allProjects } = one;
        const projectIds = one.projects.map(n => projects[n]);
        await setAccess(person, { role, allProjects, projectIds });
      } else if ('raiseIn' in one) {
        const recordId = randomUUID();
        const payload = {
          projectId: projects[one.raiseIn],
          photoIds: [photos[one.raiseIn]],
          title: 'Crack',
          assigneeMemberId,
        };
        await admin.push({ op: 'create', table: 'defect', recordId, payload });
        defects.push(recordId);
      } else if ('reassign' in one && defects.length > 0) {
        const id = defects[one.reassign % defects.length];
        await admin.update('defect', id, { assigneeMemberId });
      } else if (one.status) {
        const { status } = one;
        await admin.update('project', projects[one.project], { status });
      } else if (one.pull) {
        await device.sync();
        expect(device.held).toEqual((await mirror(person).sync()).held);
        expectOnlyTheirs(device, await mirror(admin).sync(), person.member.id);
      }
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), play),
    {
      seed: 17,
      numRuns: 6,
    },
  );
});

/** The roles of docs/sync.md, worked out apart from the policy. */
function expectOnlyTheirs(device, all, memberId) {
  const { role, allProjects, projectIds } = all.held.get(`member/${memberId}`);
  const ids = records => records.map(one => one.id).sort();
  const staff = role !== 'subcontractor';
  const assigned = all
    .of('defect')
    .filter(one => one.assigneeMemberId === memberId);
  const has = id =>
    staff
      ? role === 'admin' || allProjects || projectIds.includes(id)
      : all.held.get(`project/${id}`).status !== 'deleted' &&
        (projectIds.includes(id) || projectsOf(assigned).has(id));
  const defects = (staff ? all.of('defect') : assigned).filter(one =>
    has(one.projectId),
  );
  const files = all
    .of('file')
    .filter(one =>
      staff ? has(one.projectId) : projectsOf(defects).has(one.projectId),
    );
  expect(ids(device.of('project'))).toEqual(ids(all.of('project')).filter(has));
  expect(ids(device.of('defect'))).toEqual(ids(defects));
  expect(ids(device.of('file'))).toEqual(ids(files));
}

describe('a cursor', () => {
  test('reads back as it was written', () => {
    const seq = fc.integer({ min: 1, max: 2 ** 31 });
    const anyCursor = fc.record({
      epoch: fc.constant('0a1b'),
      view: fc.constantFrom('all', 'shared'),
      position: seq,
      accessAt: seq,
      backfill: fc.option(fc.record({ below: seq, gainedAfter: fc.nat() }), {
        nil: undefined,
      }),
    });
    fc.assert(
      fc.property(anyCursor, cursor => {
        const accessAt = Math.max(cursor.accessAt, cursor.position);
        expect(parseCursor(cursorText(cursor))).toEqual({
          ...cursor,
          accessAt,
        });
      }),
      { seed: 17 },
    );
  });

  test('of release 0.1.0 goes on from where it was', async () => {
    const first = await newProject();
    const { seq } = await admin.one('project', first);
    const second = await newProject();
    const { epoch } = server.context.installation;
    const projectsAfter = async place =>
      (await admin.pull(`${epoch}.all.${place}`)).records
        .filter(record => record.table === 'project')
        .map(record => record.id);
    expect(await projectsAfter(seq)).toEqual([second]);
    expect(await projectsAfter(`${seq}.${seq + 1}`)).toEqual([first, second]);
  });

  test.each(['x', 'a.all.', 'a.all.-1', 'a.all.1e9', 'a.all.9999999999', '..'])(
    'that is only %p starts again',
    async since => {
      expect((await admin.pull(since)).records).toEqual(
        (await admin.pull()).records,
      );
    },
  );
});
