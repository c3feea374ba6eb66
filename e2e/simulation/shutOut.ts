import { fileType, newId } from '@site-records/domain';
import { isHiddenFrom } from './promises';

/** Promise 5, tried directly: someone who has just lost a project can neither add to it nor fetch its files. */
export async function checkShutOut(world, { person, api }) {
  const member = await world.standingOf(person);
  const files = await world.onServer().list(fileType);
  for (const projectId of world.projectIds) {
    const payload = {
      projectId,
      supplier: 'Shut out',
      receivedAt: new Date().toISOString(),
    };
    if (isHiddenFrom(member, { table: 'delivery', data: payload })) {
      const item = {
        op: 'create',
        table: 'delivery',
        recordId: newId(),
        payload,
      };
      const [result] = (await api().push(item)) ?? [];
      if (result?.status === 200) {
        world.violate(5, `a ${member.role} added to the project ${projectId}`);
      }
      const file = files.find(
        one => one.projectId === projectId && one.createdBy !== person.id,
      );
      if (file && (await api().get(`/files/${file.id}`)).status === 200) {
        world.violate(5, `a ${member.role} was given the file ${file.id}`);
      }
    }
  }
}
