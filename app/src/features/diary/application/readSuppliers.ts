import { deliveryType, grouped, looseName } from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

/** The project's suppliers, the most recent first, each as it was last spelt. */
export async function readSuppliers(records: LocalRecords, projectId: string) {
  const names = (await records.list(deliveryType, { projectId }))
    .filter(delivery => !delivery.withdrawn)
    .map(delivery => delivery.supplier)
    .reverse();
  return [...grouped(names, looseName).values()].flatMap(all =>
    all.slice(0, 1),
  );
}
