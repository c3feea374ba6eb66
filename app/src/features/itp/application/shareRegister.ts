import {
  awaitedResults,
  csvLines,
  dotted,
  failedItems,
  followUpKind,
  openNcrs,
  projectType,
  sharedFileName,
  siteDate,
  standingText,
} from '@site-records/domain';
import { strFromU8, strToU8 } from 'fflate';
import type { Device } from '../../../infrastructure/di/device';
import {
  EVERY_ITP,
  ITP_FILTERS,
  type ItpFilter,
  type ItpScope,
} from './findItps';
import { CELL_STATES, cellState, readRegister } from './register';

const KEPT_AS = 'register.csv';

const HEADINGS = [
  'Lot',
  'Reference',
  'Kind',
  'Status',
  'Failed items outstanding',
];

/** Shares the register as a spreadsheet: a row for each ITP, and a column for each stage. */
export async function shareRegister(
  { records, storage, platform }: Device,
  scope: ItpScope,
  filter: ItpFilter,
): Promise<void> {
  const {
    name,
    itps,
    columns: stages,
  } = await readRegister(records, EVERY_ITP, scope, filter);
  const rows = itps.map(itp => [
    itp.line.location,
    itp.line.reference,
    followUpKind(itp.line),
    standingText(itp.line, itp.outstanding),
    failedItems(itp.outstanding).length,
    ...stages.map(({ id }) => {
      const state = cellState(itp, id);
      const superseded = itp.supersededStageIds.includes(id) && 'Superseded';
      return state ? dotted(CELL_STATES[state], superseded) : null;
    }),
    awaitedResults(itp.outstanding).length,
    openNcrs(itp.outstanding).length,
  ]);
  const text = [
    ...csvLines(
      [
        ...HEADINGS,
        ...stages.map(stage => stage.title),
        'Results awaited',
        'NCRs open',
      ],
      rows,
    ),
  ].join('');
  await storage.remove(KEPT_AS);
  await storage.keep(
    KEPT_AS,
    `data:text/csv;base64,${btoa(strFromU8(strToU8(text), true))}`,
  );
  const uri = await storage.uriOf(KEPT_AS);
  if (!uri) {
    throw new Error('The register could not be saved on this device.');
  }
  const project = await records.get(projectType, scope.projectId);
  const title = dotted(
    `${name} register`,
    filter !== 'all' && ITP_FILTERS[filter],
    project?.name,
    project && siteDate(platform.now().toISOString(), project.timeZone),
  );
  await platform.share({
    uri,
    fileName: `${sharedFileName(title)}.csv`,
    mediaType: 'text/csv',
  });
}
