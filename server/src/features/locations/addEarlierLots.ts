import {
  grouped,
  itpType,
  keyColumn,
  locationForLot,
  locationType,
} from '@site-records/domain';
import type { ServerContext } from '../../context';

/** Gives each lot that release 0.1.0 stored a location of the same name. No ITP changes. */
export async function addEarlierLots({ db, ledger }: ServerContext) {
  const locationId = `itp.${keyColumn(itpType, 'locationId')}` as const;
  const unplaced = await db
    .selectFrom('records as itp')
    .select(['itp.companyId', 'itp.id'])
    .where('itp.companyId', 'in', db.selectFrom('companies').select('id'))
    .where('itp.tableName', '=', itpType.table)
    .where(locationId, 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('records as place')
            .select('place.id')
            .whereRef('place.companyId', '=', 'itp.companyId')
            .where('place.tableName', '=', locationType.table)
            .whereRef('place.id', '=', locationId),
        ),
      ),
    )
    .orderBy('itp.seq')
    .execute();
  for (const [companyId, rows] of grouped(unplaced, row => row.companyId)) {
    await ledger.write(companyId, async tx => {
      for (const { id } of rows) {
        const itp = await tx.get(itpType, id);
        const location = itp && locationForLot(itp);
        if (location && !(await tx.get(locationType, location.id))) {
          tx.put(locationType, location);
        }
      }
    });
  }
}
