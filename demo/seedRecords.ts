import {
  addDays,
  DEMO,
  defectType,
  drawingType,
  formTemplateType,
  memberType,
  observationType,
  permitType,
  rfiType,
  siteDate,
  siteInstant,
} from '@site-records/domain';
import { updateDefect } from '../app/src/features/defects/application/defects';
import {
  addDrawing,
  addRevision,
} from '../app/src/features/drawings/application/drawings';
import type { Device } from '../app/src/infrastructure/di/device';
import { drawSheet } from './drawSheet';
import { drawSitePhoto } from './pictures';

interface Site {
  projectId: string;
  timeZone: string;
}

async function seedDrawings(admin: Device, projectId: string) {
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
  await add('S-201', 'Slab and footings');
  const plan = await admin.records.get(
    drawingType,
    await add('A-101', 'Ground floor plan'),
  );
  await addRevision(admin, plan!, await upload('A-101', 'B'));
}

async function seedDefects(admin: Device, projectId: string, today: string) {
  const { writer, records, files } = admin;
  const [subcontractor] = await records.list(memberType, {
    parentKey: DEMO.subcontractor,
  });
  const assigned = { projectId, assigneeMemberId: subcontractor?.id };
  await writer.create(defectType, {
    ...assigned,
    title: 'Membrane torn at the waste pipe',
    location: 'Lot 3',
    dueDate: addDays(today, -1),
    photoIds: [await files.keep(projectId, 'photo', await drawSitePhoto(12))],
  });
  const defectId = await writer.create(defectType, {
    ...assigned,
    title: 'Honeycombing on the edge beam',
    location: 'Lot 1',
    dueDate: addDays(today, 5),
  });
  const started = await records.get(defectType, defectId);
  await updateDefect(admin, started!, {
    status: 'in_progress',
    note: 'Patch mortar ordered.',
  });
}

/** Defects, drawings, an observation, a permit, an RFI and a form template. */
export async function seedRecords(
  admin: Device,
  { projectId, timeZone }: Site,
) {
  const { writer, platform } = admin;
  const today = siteDate(platform.now().toISOString(), timeZone);
  await seedDrawings(admin, projectId);
  await seedDefects(admin, projectId, today);
  await writer.create(observationType, {
    projectId,
    type: 'positive',
    note: 'Starter bars are capped on every lot.',
  });
  await writer.create(permitType, {
    projectId,
    kind: 'Excavation',
    status: 'active',
    validFrom: siteInstant(today, '07:00', timeZone),
    validTo: siteInstant(addDays(today, 7), '17:00', timeZone),
  });
  await writer.create(rfiType, {
    projectId,
    question: 'Is the set-down to the Lot 4 bathroom 30 mm or 50 mm?',
    requiredBy: addDays(today, 4),
  });
  await writer.create(formTemplateType, {
    name: 'Plant pre-start check',
    fields: [
      { label: 'Machine', kind: 'text' },
      { label: 'Hour meter', kind: 'number' },
      { label: 'Safe to operate', kind: 'yesno' },
      { label: 'Any damage', kind: 'photo' },
      { label: 'Operator', kind: 'signature' },
    ],
  });
}
