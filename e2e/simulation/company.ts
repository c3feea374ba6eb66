import { newId } from '@site-records/domain';
import { SLAB_STAGES } from '../../domain/src/testing/sampleRecords';
import { apiClient } from '../../server/src/testing/apiClient';
import { sampleJob } from '../../server/src/testing/sampleJob';

async function foundCompany({ url, codeFor }) {
  const email = `admin-${newId()}@example.com`;
  await apiClient(url).post('/auth/code', { email });
  const code = await codeFor(email);
  const { body } = await apiClient(url).post('/auth/verify', { email, code });
  const company = { name: 'Sample Builders', displayName: 'Sample Admin' };
  return apiClient(
    url,
    (await apiClient(url, body).post('/companies', company)).body,
  );
}

/** A company with two projects. All but some deliveries happen on the first. */
export async function setUpCompany(server) {
  const admin = await foundCompany(server);
  const invite = async role => {
    const email = `${role}-${newId()}@example.com`;
    const id = await admin.create('member', { email, role, displayName: role });
    return { id, email, role };
  };
  const [first, second] = [await invite('member'), await invite('member')];
  const subcontractor = await invite('subcontractor');
  const { projectId, templateId, itpId } = await sampleJob(admin);
  const itp = { projectId, templateId, location: 'Lot 5' };
  const itpIds = [itpId, await admin.create('itp', itp)];
  const defectId = await admin.create('defect', {
    projectId,
    title: 'Cracked tile',
    assigneeMemberId: subcontractor.id,
  });
  return {
    admin,
    companyId: admin.member.companyId,
    // One supervisor has two devices.
    people: [admin.member, first, first, second, subcontractor],
    job: { projectId, itpIds, stages: SLAB_STAGES },
    projectIds: [projectId, await admin.create('project', { name: 'Hall' })],
    /** The supervisor whose access may change. */
    moverId: second.id,
    subcontractorId: subcontractor.id,
    defectIds: [defectId],
  };
}
