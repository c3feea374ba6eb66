import {
  DEMO,
  defectType,
  drawingType,
  formEntryType,
  formTemplateType,
  memberType,
  observationType,
  permitType,
  rfiType,
  siteInstant,
} from '@site-records/domain';
import { updateDefect } from '../app/src/features/defects/application/defects';
import {
  addDrawing,
  addRevision,
} from '../app/src/features/drawings/application/drawings';
import type { Device } from '../app/src/infrastructure/di/device';
import { drawSheet } from './drawSheet';
import { drawSignature, drawSitePhoto } from './pictures';
import type { SiteClock } from './siteClock';

async function seedDrawings(
  admin: Device,
  projectId: string,
  clock: SiteClock,
) {
  const upload = async (number: string, rev: string) => {
    const bytes = await drawSheet(`${number} rev ${rev}`);
    const uri = `data:application/pdf;base64,${bytes.toString('base64')}`;
    return { rev, fileId: await admin.files.keep(projectId, 'drawing', uri) };
  };
  const add = async (number: string, title: string) =>
    addDrawing(admin, {
      projectId,
      number,
      title,
      ...(await upload(number, 'A')),
    });
  clock.set(2, '09:10');
  await add('S-201', 'Slab and footings');
  const plan = await admin.records.get(
    drawingType,
    await add('A-101', 'Ground floor plan'),
  );
  clock.set(1, '15:05');
  await addRevision(admin, plan!, await upload('A-101', 'B'));
}

async function seedDefects(admin: Device, projectId: string, clock: SiteClock) {
  const { writer, records, files } = admin;
  const [subcontractor] = await records.list(memberType, {
    by: { email: DEMO.subcontractor },
  });
  const assigned = { projectId, assigneeMemberId: subcontractor?.id };
  clock.set(2, '13:10');
  await writer.create(defectType, {
    ...assigned,
    title: 'Membrane torn at the waste pipe',
    location: 'Lot 3',
    dueDate: clock.day(1),
    photoIds: [await files.keep(projectId, 'photo', await drawSitePhoto(12))],
  });
  clock.set(0, '07:20');
  const defectId = await writer.create(defectType, {
    ...assigned,
    title: 'Honeycombing on the edge beam',
    location: 'Lot 1',
    dueDate: clock.day(-5),
  });
  clock.set(0, '09:50');
  const started = await records.get(defectType, defectId);
  await updateDefect(admin, started!, {
    status: 'in_progress',
    note: 'Patch mortar ordered.',
  });
}

async function seedForm({ writer, files }: Device, projectId: string) {
  const templateId = await writer.create(formTemplateType, {
    name: 'Plant pre-start check',
    fields: [
      { label: 'Machine', kind: 'text' },
      { label: 'Hour meter', kind: 'number' },
      { label: 'Safe to operate', kind: 'yesno' },
      { label: 'Any damage', kind: 'photo' },
      { label: 'Operator', kind: 'signature' },
    ],
  });
  await writer.create(formEntryType, {
    projectId,
    templateId,
    values: {
      Machine: '5 t excavator',
      'Hour meter': 1284,
      'Safe to operate': true,
      Operator: await files.keep(projectId, 'signature', await drawSignature()),
    },
  });
}

/** Defects, drawings, an observation, a permit, an RFI and a form. */
export async function seedRecords(
  admin: Device,
  projectId: string,
  clock: SiteClock,
) {
  const { writer } = admin;
  await seedDrawings(admin, projectId, clock);
  await seedDefects(admin, projectId, clock);
  clock.set(1, '09:30');
  await writer.create(observationType, {
    projectId,
    type: 'positive',
    note: 'Starter bars are capped on every lot.',
  });
  await writer.create(permitType, {
    projectId,
    kind: 'Excavation',
    status: 'active',
    validFrom: clock.set(2, '07:30'),
    validTo: siteInstant(clock.day(-7), '17:00', clock.timeZone),
  });
  clock.set(0, '08:25');
  await writer.create(rfiType, {
    projectId,
    question: 'Is the set-down to the Lot 4 bathroom 30 mm or 50 mm?',
    requiredBy: clock.day(-4),
  });
  await seedForm(admin, projectId);
}
