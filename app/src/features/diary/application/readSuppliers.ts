import { deliveryType, grouped, looseName } from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

const DELIVERIES_READ = 500;

/** The project's suppliers, the most recent first, each as it was last spelt. */
export async function readSuppliers(records: LocalRecords, projectId: string) {
  const names = (
    await records.newest(deliveryType, { projectId }, DELIVERIES_READ)
  ).map(delivery => delivery.supplier);
  return [...grouped(names, looseName).values()].flatMap(all =>
    all.slice(0, 1),
  );
}
