import {
  currentInduction,
  inductionPassType,
  looseName,
  passStanding,
  projectType,
  readDayOnSite,
  siteDate,
  wordingIdOf,
  type Induction,
} from '@site-records/domain';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';

/** A project with its induction, which is null until an admin writes one. */
export async function readSite(records: LocalRecords, projectId: string) {
  const project = await records.get(projectType, projectId);
  const induction = await currentInduction(records, projectId);
  return (
    project && {
      project,
      induction: (induction ?? null) as Seen<Induction> | null,
    }
  );
}

export type Site = NonNullable<Awaited<ReturnType<typeof readSite>>>;

export async function readStanding(
  records: LocalRecords,
  passId: string,
  now: string,
) {
  const pass = await records.get(inductionPassType, passId);
  const project = pass && (await records.get(projectType, pass.projectId));
  return (
    pass && project && passStanding({ reader: records, project, now }, pass)
  );
}

export async function readRegister(
  records: LocalRecords,
  projectId: string,
  date: string,
  now: string,
) {
  const project = await records.get(projectType, projectId);
  return project && readDayOnSite(records, project, date, now);
}

export async function summariseInduction(
  records: LocalRecords,
  projectId: string,
) {
  if (!(await currentInduction(records, projectId))) {
    return 'No induction yet';
  }
  const passes = await readPasses(records, projectId);
  return `${passes.filter(pass => pass.inducted).length} inducted`;
}

/** Everyone with a pass, by name. `inducted` is false for those who signed an earlier wording. */
export async function readPasses(records: LocalRecords, projectId: string) {
  const induction = await currentInduction(records, projectId);
  const wordingId = induction && wordingIdOf(induction);
  return (await records.list(inductionPassType, { projectId }))
    .map(pass => ({ ...pass, inducted: pass.wordingId === wordingId }))
    .sort((a, b) =>
      looseName(a.personName) < looseName(b.personName) ? -1 : 1,
    );
}

export async function summariseRegister(
  records: LocalRecords,
  projectId: string,
) {
  const project = await records.get(projectType, projectId);
  const now = new Date().toISOString();
  const today = siteDate(now, project?.timeZone ?? 'UTC');
  const day = project && (await readDayOnSite(records, project, today, now));
  const onSite = day?.people.filter(one => one.presence === 'signed_in');
  return `${onSite?.length ?? 0} on site`;
}
