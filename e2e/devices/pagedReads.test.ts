import { defectType, projectType } from '@site-records/domain';
import fc from 'fast-check';
import { setDevices } from '../support/devices';

const site = setDevices();

const READY = [{ id: 'ready', from: 'open', status: 'ready_for_check' }];

test('a page is the start of the whole filtered list, newest first', async () => {
  const admin = await site.server.newCompany();
  let now = new Date();
  const { writer, records } = await site.deviceOf(admin, { now: () => now });
  const anyAssignee = fc.constantFrom(null, admin.member.id);
  const anyDefects = fc.uniqueArray(
    fc.record({
      minute: fc.nat(1000),
      assigneeMemberId: anyAssignee,
      history: fc.constantFrom([], READY),
    }),
    { selector: defect => defect.minute, minLength: 5 },
  );

  await fc.assert(
    fc.asyncProperty(
      anyDefects,
      fc.subarray(['open', 'ready_for_check'], { minLength: 1 }),
      anyAssignee,
      fc.integer({ min: 1, max: 4 }),
      async (defects, statuses, assignee, limit) => {
        const projectId = await writer.create(projectType, { name: 'Hall' });
        for (const { minute, ...defect } of defects) {
          now = new Date(Date.UTC(2027, 0, 1, 0, minute));
          await writer.create(defectType, { projectId, title: 'A', ...defect });
        }
        const filter = { projectId, statuses };
        const by = { assignee };

        expect(
          await records.newest(defectType, { ...filter, by }, limit),
        ).toEqual(
          (await records.list(defectType, filter))
            .filter(defect => defect.assigneeMemberId === assignee)
            .reverse()
            .slice(0, limit),
        );
      },
    ),
    { seed: 12, numRuns: 20 },
  );
});
