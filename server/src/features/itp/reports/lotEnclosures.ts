import { ncrTitle, standingTests, testTitle } from '@site-records/domain';
import type { Enclosure } from '../../../reports/reportKind';
import type { Lot } from '../itpLot';
import { conditionsOf } from './releaseTables';
import { ncrsOf, testsOf } from './resultTables';
import { supersededText } from './stageTables';
import { stageTitle } from './telling';

type Wanted = Omit<Enclosure, 'fileId'> & { fileId: string | null };

/** The lot's sealed PDFs and attachments, in the order that they follow its first page, each once. */
export function lotEnclosures(lot: Lot) {
  const stages = lot.inspections.flatMap(one =>
    one.stages.flatMap(({ stage, result }): Wanted[] => {
      if (!result?.locked) {
        return [];
      }
      const title = stageTitle(lot, one, stage.id);
      const warning = supersededText(lot, one.itp.id, stage.id) || undefined;
      return [
        { fileId: result.pdfId, title, sealed: true, warning },
        ...result.countersignatures.flatMap(({ certificateId, name }) =>
          certificateId
            ? [{ fileId: certificateId, title: `Certificate from ${name}` }]
            : [],
        ),
      ];
    }),
  );
  const standing = standingTests(testsOf(lot));
  const tests = testsOf(lot).flatMap((test): Wanted[] => [
    {
      fileId: test.pdfId,
      title: `Test result: ${testTitle(test)}`,
      sealed: true,
      warning: standing.includes(test)
        ? undefined
        : 'Superseded by a corrected result',
    },
    ...(test.reportId
      ? [
          {
            fileId: test.reportId,
            title: `Laboratory report ${test.reportNumber}`.trim(),
          },
        ]
      : []),
  ]);
  const ncrs = ncrsOf(lot)
    .filter(ncr => ncr.locked)
    .flatMap((ncr): Wanted[] => [
      { fileId: ncr.pdfId, title: ncrTitle(ncr), sealed: true },
      ...ncr.evidencePdfIds.map(fileId => ({
        fileId,
        title: `Evidence for ${ncrTitle(ncr)}`,
      })),
    ]);
  const closings = conditionsOf(lot).flatMap(({ closedAt, fileId }, index) =>
    closedAt && fileId
      ? [{ fileId, title: `Evidence for condition C${index + 1}` }]
      : [],
  );
  const attachments = lot.inspections.flatMap(one =>
    one.attachments.map(({ fileId, title }): Wanted => ({ fileId, title })),
  );
  const all = [...stages, ...closings, ...tests, ...ncrs, ...attachments];
  const byFile = new Map<string, Enclosure>();
  for (const { fileId, ...one } of all) {
    if (fileId && !byFile.has(fileId)) {
      byFile.set(fileId, { ...one, fileId });
    }
  }
  return {
    enclosures: [...byFile.values()],
    unsealed: all.filter(one => !one.fileId).map(one => one.title),
  };
}
