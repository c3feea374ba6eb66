import { randomUUID } from 'node:crypto';
import {
  blankInductionForm,
  incidentType,
  projectType,
  restorationType,
  safetyWalkType,
  seriesOf,
  starterWalk,
  swmsType,
} from '@site-records/domain';
import {
  readRegister,
  readSite,
} from '../../app/src/features/inductions/application/readInductions';
import {
  inductWorker,
  moveWorker,
  recognisePass,
} from '../../app/src/features/inductions/application/workGate';
import { saveInduction } from '../../app/src/features/inductions/application/writeInduction';
import {
  acknowledgeSwms,
  addSwms,
  chooseSwms,
  keepSwmsAtHand,
} from '../../app/src/features/swms/application/swms';
import {
  readWalkTemplates,
  signWalk,
  startWalk,
} from '../../app/src/features/walks/application/walks';
import { noteProjectOpened } from '../../app/src/infrastructure/projects/openedProjects';
import {
  sampleInduction,
  webVisitor,
} from '../../server/src/testing/sampleInduction';
import { setDevices, signatureOf } from '../support/devices';
import { eventually } from '../support/eventually';
import { drawSheet } from '../support/sheets';

const site = setDevices();
let admin, member, job;

beforeEach(async () => {
  admin = await site.server.newCompany();
  member = await site.server.newMember(admin, 'member');
  job = await sampleInduction(admin);
});

/** A device that has caught up, and syncs again only when told to. */
async function deviceOf(client) {
  const device = await site.deviceOf(client);
  await device.sync.syncNow();
  return device;
}

const created = async (client, table, payload) =>
  (
    await client.push({ op: 'create', table, recordId: randomUUID(), payload })
  )[0];

describe('a SWMS', () => {
  const swms = (activity, more) => ({
    projectId: job.projectId,
    activity,
    fileId: randomUUID(),
    ...more,
  });

  test('downloads unasked, to be read with no signal', async () => {
    const phone = await deviceOf(member);
    await noteProjectOpened(phone.db, job.projectId, new Date());
    const stop = keepSwmsAtHand(phone);
    const { id: fileId } = await admin.upload(
      job.projectId,
      'pdf',
      await drawSheet('Excavation'),
    );
    await admin.create('swms', swms('Excavation', { fileId }));
    await phone.sync.syncNow();
    await eventually(async () =>
      expect(await phone.storage.uriOf(`${fileId}.pdf`)).not.toBeNull(),
    );
    stop();
  });

  test('is superseded by a new version, which starts with no acknowledgements while the old keeps its own', async () => {
    const first = await admin.create(
      'swms',
      swms('Work at heights', { version: 3 }),
    );
    const other = await admin.create('swms', swms('Excavation'));
    await admin.update('swms', first, {
      acknowledgements: [
        { name: 'Worker One', at: '2027-01-06T07:00:00+11:00' },
      ],
    });
    const offline = await deviceOf(member);

    const second = await admin.create(
      'swms',
      swms(' work at  HEIGHTS', { acknowledgements: [{ name: 'Worker One' }] }),
    );
    await acknowledgeSwms(offline, await offline.records.get(swmsType, first), {
      name: 'Worker Two',
      memberId: null,
    });
    const third = await offline.writer.create(
      swmsType,
      swms('Work at heights'),
    );
    await offline.sync.syncNow();

    const held = [first, second, third, other].map(id =>
      offline.records.get(swmsType, id),
    );
    expect(await Promise.all(held)).toMatchObject([
      {
        version: 3,
        status: 'superseded',
        acknowledgements: [
          { name: 'Worker One' },
          { name: 'Worker Two', by: member.member.id },
        ],
      },
      { version: 4, status: 'superseded', acknowledgements: [] },
      { version: 5, status: 'current', acknowledgements: [] },
      { version: 1, status: 'current' },
    ]);
  });

  test('that is resent after a restore does not supersede the version that followed it', async () => {
    const { companyId } = admin.member;
    const madeOn = (day, version) =>
      swms('Hot work', { version, createdAt: `2026-01-0${day}T00:00:00Z` });
    const first = await admin.create('swms', madeOn(1, 1));
    await site.server.context.ledger.write(companyId, async entry =>
      entry.put(restorationType, {
        id: randomUUID(),
        companyId,
        createdAt: '2026-01-04T00:00:00.000Z',
        status: 'confirmed',
      }),
    );
    const third = await admin.create('swms', madeOn(3, 3));
    const second = await member.create('swms', madeOn(2, 2));
    expect(
      await Promise.all(
        [first, second, third].map(id => admin.one('swms', id)),
      ),
    ).toMatchObject([
      { version: 1, status: 'superseded' },
      { version: 2, status: 'superseded' },
      { version: 3, status: 'current' },
    ]);

    const device = await deviceOf(member);
    const fourth = await addSwms(device, swms('Hot work', { version: 1 }));
    await device.sync.syncNow();
    expect(await admin.one('swms', fourth)).toMatchObject({
      version: 4,
      status: 'current',
    });
  });

  test.each(['older', 'newer'])(
    'whose %s version arrives second from offline has none current until someone chooses',
    async late => {
      await admin.create('swms', swms('Hot work'));
      const devices = [await deviceOf(member), await deviceOf(admin)];
      const ids = [];
      for (const device of devices) {
        ids.push(await addSwms(device, swms('Hot work', { version: 1 })));
      }
      const [first, second] = late === 'older' ? devices.reverse() : devices;
      const statuses = async () => {
        await first.sync.syncNow();
        await second.sync.syncNow();
        return Promise.all(
          ids.map(async id => (await admin.one('swms', id)).status),
        );
      };
      expect(await statuses()).toEqual(['clashing', 'clashing']);

      const [chosen, other] = await Promise.all(
        ids.map(id => second.records.get(swmsType, id)),
      );
      await chooseSwms(second, chosen, [other]);
      expect(await statuses()).toEqual(['current', 'superseded']);
    },
  );

  test('is superseded by a version whose activity is reworded, and then goes by the new words', async () => {
    const id = await admin.create('swms', swms('Hot work'));
    await admin.create('swms', swms('Excavation'));
    const device = await deviceOf(member);
    const seriesId = seriesOf(await device.records.get(swmsType, id));
    await expect(
      addSwms(device, swms('excavation', { seriesId })),
    ).rejects.toThrow('a SWMS of its own');
    const reworded = await addSwms(
      device,
      swms('Welding and cutting', { seriesId }),
    );
    await device.sync.syncNow();
    const next = await admin.create('swms', swms('welding and cutting'));
    expect(
      await Promise.all(
        [id, reworded, next].map(one => admin.one('swms', one)),
      ),
    ).toMatchObject([
      { version: 1, status: 'superseded' },
      { version: 2, status: 'superseded' },
      { version: 3, status: 'current' },
    ]);
  });

  test('holds one acknowledgement for each person, whichever devices took it', async () => {
    const id = await admin.create('swms', swms('Hot work'));
    for (const name of ['Worker One', ' worker  ONE']) {
      await member.update('swms', id, {
        acknowledgements: [
          { name },
          { name: 'Me', memberId: member.member.id },
        ],
      });
    }
    expect((await admin.one('swms', id)).acknowledgements).toMatchObject([
      { name: 'Worker One' },
      { name: 'Me' },
    ]);
  });

  test('is read by a subcontractor on its project, who can only add their own acknowledgement', async () => {
    const id = await admin.create(
      'swms',
      swms('Work at heights', { acknowledgements: [{ name: 'Worker One' }] }),
    );
    const inside = await site.server.newMember(admin, 'subcontractor', {
      projectIds: [job.projectId],
    });
    const outside = await site.server.newMember(admin, 'subcontractor');
    const acknowledge = async (client, memberId) =>
      (
        await client.update('swms', id, {
          acknowledgements: [{ name: 'Me', memberId }],
        })
      ).status;

    expect(await acknowledge(inside, inside.member.id)).toBe(200);
    expect(await acknowledge(inside, null)).toBe(403);
    expect(await acknowledge(outside, outside.member.id)).toBe(403);
    expect(await acknowledge(member, admin.member.id)).toBe(403);
    expect(
      (await created(inside, 'swms', swms('Work at heights'))).status,
    ).toBe(403);
    expect(await inside.all('swms')).toMatchObject([
      { acknowledgements: [{ name: 'Me' }] },
    ]);
    expect(await outside.all('swms')).toEqual([]);
  });
});

describe('an incident', () => {
  const incident = () => ({
    projectId: job.projectId,
    occurredAt: '2027-01-06T09:15:00+11:00',
    type: 'near_miss',
    description: 'A plank fell from the scaffold.',
  });

  test('goes from reported to investigating to closed, and a stale step moves nothing', async () => {
    const id = await member.create('incident', {
      ...incident(),
      reportedBy: admin.member.id,
    });
    const offline = await deviceOf(member);
    const move = async status =>
      (
        await admin.update(
          'incident',
          id,
          { status },
          (await admin.one('incident', id)).seq,
        )
      ).status;
    expect([
      await move('closed'),
      await move('investigating'),
      await move('closed'),
      await move('reported'),
    ]).toEqual([422, 200, 200, 422]);

    const seen = await offline.records.get(incidentType, id);
    await offline.writer.update(incidentType, seen, {
      status: 'investigating',
      actions: 'Area taped off.',
    });
    await offline.sync.syncNow();
    expect(await admin.one('incident', id)).toMatchObject({
      status: 'closed',
      actions: '',
      reportedBy: member.member.id,
      investigatedBy: admin.member.id,
      closedBy: admin.member.id,
    });
    expect(await admin.all('conflict')).toContainEqual(
      expect.objectContaining({
        recordId: id,
        reason: 'after_closing',
        other: { status: 'investigating', actions: 'Area taped off.' },
      }),
    );
  });

  test('is hidden from subcontractors, as are walks, passes, visits and the site code', async () => {
    await member.create('incident', incident());
    await member.create('safetyWalk', { projectId: job.projectId });
    await webVisitor(site.server.url + job.path).induct('Worker One');
    const subcontractor = await site.server.newMember(admin, 'subcontractor', {
      projectIds: [job.projectId],
    });

    const { records } = await subcontractor.pull();
    expect(new Set(records.map(record => record.table))).toEqual(
      new Set(['company', 'member', 'project']),
    );
    expect(JSON.stringify(records)).not.toContain(job.path.split('/').at(-1));
    expect((await created(subcontractor, 'incident', incident())).status).toBe(
      403,
    );
  });
});

describe('an induction', () => {
  async function induct(device, personName, more) {
    const { project, induction } = await readSite(
      device.records,
      job.projectId,
    );
    const form = {
      ...blankInductionForm(induction),
      personName,
      answer1: 'yes',
      answer2: 'no',
      signature: (await signatureOf('')).png,
      ...more,
    };
    return inductWorker(device, project, induction, form);
  }

  test('taken offline gives a pass that later works on the web form, and the other way round', async () => {
    const onTheWeb = webVisitor(site.server.url + job.path);
    await onTheWeb.induct('Worker One');
    const device = await deviceOf(member);
    const project = await device.records.get(projectType, job.projectId);

    await expect(
      induct(device, 'Worker Two', { answer2: 'yes' }),
    ).rejects.toThrow('not right');
    const passId = await induct(device, 'Worker Two');
    await moveWorker(
      device,
      project,
      await recognisePass(device, project, onTheWeb.passCode()),
      'out',
    );
    await device.sync.syncNow();

    expect((await onTheWeb.open()).page).toContain('Signed out at');
    const { code, signatureImageId } = await admin.one('inductionPass', passId);
    const { page } = await onTheWeb.open({ do: 'usePass', code });
    expect(page).toMatch(/Signed in at.*Worker Two/s);
    expect(await admin.one('file', signatureImageId)).toMatchObject({
      uploaded: true,
    });
  });

  test('taken offline in a wording that has since changed is kept, and must be taken again', async () => {
    const device = await deviceOf(admin);
    const { project, induction } = await readSite(
      device.records,
      job.projectId,
    );
    const reword = (contentText, seen) =>
      saveInduction(
        device,
        { projectId: project.id, contentText, questions: induction.questions },
        seen,
      );
    await admin.update('induction', induction.id, { questions: [] });
    await reword('Written offline.', induction);
    const passId = await induct(device, 'Worker One');
    await device.sync.syncNow();
    const { wordingId } = await admin.one('inductionPass', passId);
    expect(await admin.one('inductionWording', wordingId)).toMatchObject({
      version: 3,
      contentText: 'Written offline.',
    });

    await reword(
      'Changed again.',
      (await readSite(device.records, project.id)).induction,
    );
    await moveWorker(device, project, passId, 'out');
    await expect(moveWorker(device, project, passId, 'in')).rejects.toThrow(
      'take it again',
    );
  });

  test("is written only by admins, and a visit needs only the spec's fields", async () => {
    expect(
      (
        await member.update('induction', job.inductionId, {
          contentText: 'Mine',
        })
      ).status,
    ).toBe(403);
    expect(
      (
        await member.update('project', job.projectId, {
          inductionCode: 'ABCDEFGHJKLM',
        })
      ).status,
    ).toBe(403);
    for (const signInAt of [
      '2027-01-06T00:00:00+11:00',
      '2027-01-06T23:59:00+11:00',
      '2027-01-07T00:00:00+11:00',
    ]) {
      await member.create('siteAttendance', {
        projectId: job.projectId,
        personName: `Worker at ${signInAt.slice(8, 16)}`,
        company: 'Sample Steel',
        inductionId: job.inductionId,
        inductedAt: signInAt,
        signInAt,
        signatureImageId: randomUUID(),
      });
    }
    const { records } = await deviceOf(member);
    const { people } = await readRegister(
      records,
      job.projectId,
      '2027-01-06',
      '2027-01-07T00:00:00.000Z',
    );
    expect(people).toMatchObject([
      { personName: 'Worker at 06T00:00', presence: 'not_signed_out' },
      { personName: 'Worker at 06T23:59', presence: 'not_signed_out' },
    ]);
  });
});

describe('a safety walk', () => {
  test('keeps the wording that it began with, and only admins write templates', async () => {
    const template = {
      name: 'Scaffold',
      items: [{ id: 'tag', text: 'Tag is current' }],
    };
    expect((await created(member, 'walkTemplate', template)).status).toBe(403);
    const templateId = await admin.create('walkTemplate', template);
    const id = await member.create('safetyWalk', {
      projectId: job.projectId,
      templateId,
    });
    await admin.update('walkTemplate', templateId, {
      name: 'Other',
      items: [{ id: 'x', text: 'Other' }],
    });
    expect(await admin.one('safetyWalk', id)).toMatchObject(template);
  });

  test('on the starter template is signed only when finished, and then never changes', async () => {
    const device = await deviceOf(member);
    const [starter] = await readWalkTemplates(device.records);
    const id = await startWalk(device, job.projectId, starter);
    const walk = await device.records.get(safetyWalkType, id);
    const results = starterWalk().items.map(item => ({
      itemId: item.id,
      outcome: 'pass',
    }));
    const signature = await signatureOf('Sample Supervisor');

    await expect(
      signWalk(device, walk, { results: results.slice(1), seq: 0 }, signature),
    ).rejects.toThrow('Item 1 needs an outcome');
    await signWalk(device, walk, { results, seq: 0 }, signature);
    await device.sync.syncNow();

    const late = await admin.update('safetyWalk', id, {
      results: [{ ...results[0], outcome: 'fail' }],
    });
    expect(late.status).toBe(409);
    expect(await admin.one('safetyWalk', id)).toMatchObject({
      locked: true,
      signedBy: member.member.id,
      results,
    });
  });
});
