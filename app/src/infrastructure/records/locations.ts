import {
  LocationPlan,
  locationType,
  readLocationTree,
} from '@site-records/domain';
import type { LocalRecords } from './localRecords';
import { creating } from './recordWriter';

/** What `choose` returns, and the edits that add each location which it named and the project lacks. */
export async function planLocations<Chosen>(
  records: LocalRecords,
  projectId: string,
  choose: (plan: LocationPlan) => Chosen,
) {
  const tree = await readLocationTree(records, projectId);
  const plan = new LocationPlan(tree, projectId);
  const chosen = choose(plan);
  const edits = plan.added.map(({ id, name, parentId }) =>
    creating(locationType, { projectId, name, parentId }, id),
  );
  return { chosen, edits };
}
