import type { MaybeBlock } from '../../../pdf/document';
import { failuresTable } from './failureTables';
import { conditionBlocks, releasesTable } from './releaseTables';
import { awaitedTable, ncrsTable, testsTable } from './resultTables';
import { stagesTable } from './stageTables';
import type { Telling } from './telling';

/** All that the client is told of a lot. */
export const lotTables = (telling: Telling): MaybeBlock[] => [
  ...telling.lot.inspections.flatMap(one => stagesTable(one, telling)),
  ...releasesTable(telling),
  ...conditionBlocks(telling),
  ...testsTable(telling),
  ...awaitedTable(telling),
  ...ncrsTable(telling),
  ...failuresTable(telling),
];
