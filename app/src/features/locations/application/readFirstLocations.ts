import { LocationTree, locationType, orderKey } from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

/** A tree whose first `limit` locations are the project's, without reading the rest. */
export async function readFirstLocations(
  records: LocalRecords,
  projectId: string,
  limit: number,
): Promise<LocationTree> {
  const from = orderKey({ projectId, parentId: null, name: '' });
  const top = { by: { order: { from, to: `${from}\u{10ffff}` } } };
  const found = await records.inOrder(locationType, top, limit, 'order');
  const opened = new Set<string>();
  for (;;) {
    const tree = new LocationTree(found);
    const parentId = tree.all
      .slice(0, limit)
      .map(one => one.id)
      .filter(id => !opened.has(id));
    if (parentId.length === 0) {
      return tree;
    }
    parentId.forEach(id => opened.add(id));
    found.push(...(await records.list(locationType, { by: { parentId } })));
  }
}
