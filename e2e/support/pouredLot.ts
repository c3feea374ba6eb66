import {
  actorOnDevice,
  memberType,
  readToday,
  TODAY_SOURCES,
} from '@site-records/domain';
import { workOn } from './inspector';

/** One lot on a plan of these stages, with two people at its first: an admin and a member. */
export async function lotOf(site, stages, plan = {}) {
  const admin = await site.server.newCompany();
  const projectId = await admin.create('project', { name: 'Hall' });
  const templateId = await admin.create('itpTemplate', {
    name: 'Slab',
    stages,
    ...plan,
  });
  const itpId = await admin.create('itp', {
    projectId,
    templateId,
    location: 'Lot 4',
  });
  const member = await site.server.newMember(admin, 'member');
  const [a, b] = await Promise.all(
    [admin, member].map(async api =>
      workOn(await site.deviceOf(api), itpId, stages[0].id),
    ),
  );
  const ledger = site.server.context.ledger.read(admin.member.companyId);
  return { admin, member, ledger, projectId, templateId, itpId, a, b };
}

/** One kind of line on someone's Today, so many days from now. */
export async function todayOf(
  { device: { records, account } },
  kind,
  days = 0,
) {
  const actor = actorOnDevice(await records.get(memberType, account.memberId));
  const now = new Date(Date.now() + days * 86_400_000).toISOString();
  return readToday(
    records,
    TODAY_SOURCES.find(one => one.kind === kind),
    actor,
    now,
  );
}
