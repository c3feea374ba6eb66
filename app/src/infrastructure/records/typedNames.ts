import {
  deliveryType,
  diaryDayType,
  firmsWrittenOn,
  namesInUse,
  readNames,
  siteAttendanceType,
  stillThere,
  type NameList,
} from '@site-records/domain';
import type { LocalRecords } from './localRecords';

const RECENT_VISITS = 100;

interface Typed {
  at: string;
  name: string;
}

async function typedFirms(
  records: LocalRecords,
  projectId: string,
  withSuppliers: boolean,
): Promise<Typed[]> {
  const inProject = { projectId };
  const days = await records.pick(
    diaryDayType,
    inProject,
    'date',
    'crews',
    'work',
    'plant',
  );
  const recent = await records.newest(
    siteAttendanceType,
    inProject,
    RECENT_VISITS,
  );
  const atGate = await records.keys(siteAttendanceType, inProject, 'company');
  const deliveries = withSuppliers
    ? await records.pick(deliveryType, inProject, 'receivedAt', 'supplier')
    : [];
  return [
    ...days.flatMap(day =>
      firmsWrittenOn(day).map(name => ({ at: day.date, name })),
    ),
    ...recent.map(one => ({ at: one.signInAt, name: one.company })),
    ...deliveries.map(one => ({ at: one.receivedAt, name: one.supplier })),
    ...atGate.map(name => ({ at: '', name })),
  ];
}

const typedPlant = async (records: LocalRecords, projectId: string) =>
  (await records.pick(diaryDayType, { projectId }, 'date', 'plant')).flatMap(
    day => stillThere(day.plant).map(({ name }) => ({ at: day.date, name })),
  );

/** A project's firms, or its plant: all that people have typed, the most recent first. */
export async function readNameList(
  records: LocalRecords,
  projectId: string,
  list: NameList,
  withSuppliers = true,
) {
  const typed = await (list === 'firms'
    ? typedFirms(records, projectId, withSuppliers)
    : typedPlant(records, projectId));
  typed.sort((a, b) => (a.at > b.at ? -1 : 1));
  const distinct = [...new Set(typed.map(one => one.name))];
  return namesInUse(distinct, (await readNames(records, projectId))[list]);
}
