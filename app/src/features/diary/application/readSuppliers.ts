import { deliveryType, grouped, readNames } from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

const DELIVERIES_READ = 500;

/** The project's suppliers, the most recent first, each as it was last spelt or has been merged. */
export async function readSuppliers(records: LocalRecords, projectId: string) {
  const names = (
    await records.newest(deliveryType, { projectId }, DELIVERIES_READ)
  )
    .map(delivery => delivery.supplier)
    .filter(Boolean);
  const { firms } = await readNames(records, projectId);
  return [...grouped(names, firms.key).values()].map(([last = '']) =>
    firms.of(last),
  );
}
