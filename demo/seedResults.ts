import { buffer } from 'node:stream/consumers';
import {
  blankColumn,
  blankItem,
  blankPlan,
  blankStage,
  itpStageResultType,
  itpType,
  ncrType,
  newId,
  stageResultId,
  type RecordType,
  type SiteRecord,
  type TableColumn,
} from '@site-records/domain';
import PDFDocument from 'pdfkit';
import {
  closeNcr,
  decideNcr,
  raiseNcr,
  readNcrSources,
} from '../app/src/features/itp/application/ncrs';
import {
  recordResults,
  signStage,
  startItp,
} from '../app/src/features/itp/application/runItp';
import {
  readSamplesAwaited,
  signResults,
} from '../app/src/features/itp/application/testResults';
import { saveTemplate } from '../app/src/features/templates/application/saveTemplate';
import type { Device } from '../app/src/infrastructure/di/device';
import { drawDocket, drawSignature } from './pictures';
import type { SiteClock } from './siteClock';

const column = (
  id: string,
  label: string,
  more: Partial<TableColumn> = {},
) => ({
  ...blankColumn(),
  id,
  label,
  ...more,
});

const strength = (days: number, min: number) =>
  column(`day${days}`, `${days}-day strength`, {
    kind: 'number',
    unit: 'MPa',
    min,
    laterDays: days,
  });

const COLUMNS = [
  column('docket', 'Docket'),
  column('slump', 'Slump', { kind: 'number', unit: 'mm', min: 65, max: 95 }),
  column('volume', 'Volume', { kind: 'number', unit: 'm³', total: true }),
  column('photo', 'Docket photo', { kind: 'photo' }),
  strength(7, 20),
  strength(28, 32),
];

const [stageId, itemId] = ['pour', 'trucks'];

export const seedPourTemplate = (admin: Device) =>
  saveTemplate(admin, {
    ...blankPlan(),
    name: 'Pier concrete',
    details: [{ id: 'supplier', label: 'Supplier', unit: '' }],
    stages: [
      {
        ...blankStage(),
        id: stageId,
        title: 'Pour',
        items: [
          {
            ...blankItem(),
            id: itemId,
            text: 'Each truck',
            table: { rowName: 'truck', columns: COLUMNS },
          },
        ],
      },
    ],
  });

async function saved<R extends SiteRecord>(
  { records }: Device,
  type: RecordType<R>,
  id: string,
) {
  const record = await records.get(type, id);
  if (!record) {
    throw new Error(`The ${type.noun} was not saved.`);
  }
  return record;
}

const signing = async (signerName = 'Sample Supervisor') => ({
  signerName,
  png: await drawSignature(),
});

async function keepReport(
  { files }: Device,
  projectId: string,
  lines: string[],
) {
  const pdf = new PDFDocument({ size: 'A4' });
  pdf.fontSize(20).text('Sample Testing: compressive strength').moveDown();
  pdf.fontSize(13).text(lines.join('\n')).end();
  const bytes = (await buffer(pdf)).toString('base64');
  return files.keep(projectId, 'pdf', `data:application/pdf;base64,${bytes}`);
}

type Start = Parameters<typeof startItp>[1];

/** Signs a pour, with a row for each docket. */
async function pour(device: Device, start: Start, dockets: string[]) {
  const started = await saved(device, itpType, await startItp(device, start));
  await device.writer.update(itpType, started, {
    details: [{ id: 'supplier', value: 'Sample Concrete' }],
  });
  const itp = await saved(device, itpType, started.id);
  for (const [at, docket] of dockets.entries()) {
    const photoId = await device.files.keep(
      itp.projectId,
      'photo',
      await drawDocket(at),
    );
    const cells = [
      { columnId: 'docket', value: docket },
      { columnId: 'slump', value: 80 + 5 * at },
      { columnId: 'volume', value: 7.2 },
      { columnId: 'photo', photoId },
    ];
    await recordResults(device, { itp, stageId }, [
      { itemId, outcome: 'pass', rows: [{ id: newId(), cells }] },
    ]);
  }
  const seen = await saved(
    device,
    itpStageResultType,
    stageResultId(itp.id, stageId),
  );
  await signStage(device, { itp, stageId, seen }, await signing());
  return itp.id;
}

/** Signs one report, of the results that fall due first. */
async function report(
  device: Device,
  projectId: string,
  itpId: string,
  readings: number[],
) {
  const awaited = await readSamplesAwaited(device.records, projectId, itpId);
  const findings = awaited.slice(0, readings.length).map((sample, at) => ({
    ...sample,
    reading: readings[at] ?? null,
    outcome: null,
    note: '',
  }));
  const lines = findings.map(
    one => `${one.sample}, ${one.name}: ${one.reading} MPa`,
  );
  await signResults(
    device,
    projectId,
    {
      laboratory: 'Sample Testing',
      reportNumber: `ST-${2000 + Math.round(readings[0] ?? 0)}`,
      reportId: await keepReport(device, projectId, lines),
      photoIds: [],
    },
    findings,
    await signing(),
  );
}

/** Two pours: one whose 28-day result failed and whose NCR is closed, and one with a result due today and an NCR to approve. */
export async function seedResults(
  { admin, supervisor }: Record<'admin' | 'supervisor', Device>,
  { projectId, templateId }: Omit<Start, 'location'>,
  clock: SiteClock,
): Promise<void> {
  const syncing = async (...devices: Device[]) => {
    clock.release();
    for (const device of devices) {
      await device.sync.syncNow();
    }
  };
  const start = (location: string) => ({ projectId, templateId, location });
  clock.set(30, '13:00');
  const itpId = await pour(supervisor, start('Piers 1 to 6'), [
    '44101',
    '44102',
  ]);
  clock.set(23, '15:00');
  await report(supervisor, projectId, itpId, [24, 22.5]);
  clock.set(7, '08:00');
  const laterId = await pour(supervisor, start('Piers 7 to 9'), ['44380']);

  clock.set(2, '09:00');
  await report(supervisor, projectId, itpId, [36.5, 29.5]);
  const [failed] =
    (await readNcrSources(supervisor.records, itpId))?.failed ?? [];
  const ncrId = await raiseNcr(supervisor, {
    ...{ itpId, stageId, itemId },
    failsKnown: failed?.failsKnown,
    description: failed?.description ?? '',
    cause: 'Water was added to the second truck at the gate.',
    disposition: 'use_as_is',
    proposal: 'Core piers 5 and 6, and accept them if the cores reach 32 MPa.',
  });
  await syncing(supervisor, admin);
  clock.set(2, '09:40');
  const approval = { approved: true, note: 'As the engineer advised.' };
  await decideNcr(
    admin,
    await saved(admin, ncrType, ncrId),
    approval,
    await signing('Sample Admin'),
  );
  await syncing(admin, supervisor);

  clock.set(2, '15:30');
  await supervisor.writer.update(
    ncrType,
    await saved(supervisor, ncrType, ncrId),
    {
      action: 'Both piers were cored, and reached 34 and 35 MPa.',
      evidencePdfIds: [
        await keepReport(supervisor, projectId, [
          'Core, pier 5: 34 MPa',
          'Core, pier 6: 35 MPa',
        ]),
      ],
    },
  );
  await closeNcr(
    supervisor,
    await saved(supervisor, ncrType, ncrId),
    await signing(),
  );
  await raiseNcr(supervisor, {
    itpId: laterId,
    description: 'Pier 8 is 60 mm off its grid line.',
    cause: 'The set-out peg was knocked.',
    disposition: 'repair',
    proposal: 'Widen the footing over it, to the engineer’s sketch.',
  });
}
