import { refuse } from '../errors';
import type { Project } from '../projects';
import {
  checked,
  nextId,
  objectSchema,
  type RecordReader,
  type RecordType,
} from '../records';
import { addDays, siteDate, siteDaysSpan } from '../time';
import { siteAttendanceType, type SiteAttendance } from './attendance';
import { dayOnSite, visitsReader } from './dayOnSite';
import { currentInduction, wordingIdOf, type Induction } from './induction';
import { inductionFormFields, type InductionForm } from './inductionForm';
import {
  inductionPassType,
  newPassCode,
  readPassCode,
  type InductionPass,
} from './inductionPass';
import { couldBeOneShift } from './stints';

/** A site's gate at one moment. The web form and the app both let people in and out through it. */
export interface Gate {
  reader: RecordReader;
  project: Project;
  now: string;
}

/** One change to make. The steps that a function returns are saved together or not at all. */
export interface GateStep {
  op: 'create' | 'update';
  type: RecordType;
  recordId: string;
  payload: object;
}

/** The pass with this scanned or typed code, if it is for this site. */
export async function findPass(
  { reader, project }: Gate,
  text: string,
): Promise<InductionPass | undefined> {
  const code = readPassCode(text);
  const filter = { projectId: project.id, by: { code } };
  return code ? (await reader.list(inductionPassType, filter))[0] : undefined;
}

export interface PassStanding {
  pass: InductionPass;
  /** Whether the holder signed the induction as it now reads. */
  inducted: boolean;
  /** Today's visits that have not ended. Empty unless they are signed in. */
  openVisits: SiteAttendance[];
  /** Yesterday's that have not ended, and may be a night shift. Only the holder knows, so they may sign out or sign in afresh. */
  nightVisits: SiteAttendance[];
  /** When they last signed in or out today. */
  since: string | null;
}

export async function passStanding(
  { reader, project, now }: Gate,
  pass: InductionPass,
): Promise<PassStanding> {
  const induction = await currentInduction(reader, project.id);
  const today = siteDate(now, project.timeZone);
  const visitsAround = visitsReader(reader, project.id);
  async function personOn(date: string) {
    const day = siteDaysSpan(date, date, project.timeZone);
    const own = (await visitsAround(day)).filter(one => one.passId === pass.id);
    return dayOnSite(own, day, now).people[0];
  }
  const lastNight = await personOn(addDays(today, -1));
  const person = await personOn(today);
  const openVisits = person?.openVisits ?? [];
  const nightVisits = (lastNight?.openVisits ?? []).filter(
    visit => !person && couldBeOneShift(visit.signInAt, now),
  );
  return {
    pass,
    inducted: !!induction && wordingIdOf(induction) === pass.wordingId,
    openVisits,
    nightVisits,
    since: openVisits.at(-1)?.signInAt ?? person?.signOutAt ?? null,
  };
}

type PassFacts = Omit<InductionPass, 'companyId' | 'createdBy' | 'createdAt'>;

/** The last sign-in or sign-out was timed by another clock, which may be ahead of this one. */
const notBefore = (since: string | null, now: string) =>
  since && since > now ? since : now;

const visitOf = (
  pass: PassFacts,
  signInAt: string,
  renewsPass?: boolean,
): GateStep => ({
  op: 'create',
  type: siteAttendanceType,
  recordId: nextId(),
  payload: {
    projectId: pass.projectId,
    personName: pass.personName,
    company: pass.company,
    phone: pass.phone,
    inductionId: pass.inductionId,
    wordingId: pass.wordingId,
    inductedAt: pass.inductedAt,
    signatureImageId: pass.signatureImageId,
    passId: pass.id,
    signInAt,
    renewsPass,
  },
});

export function signInSteps(
  { now }: Gate,
  { pass, inducted, openVisits, since }: PassStanding,
): GateStep[] {
  if (!inducted) {
    throw refuse.invalid('The induction has changed, so take it again first.');
  }
  return openVisits.length > 0 ? [] : [visitOf(pass, notBefore(since, now))];
}

/** Anyone may leave, even once the induction has changed. */
export const signOutSteps = (
  { now }: Gate,
  { openVisits, nightVisits }: PassStanding,
): GateStep[] =>
  [...nightVisits, ...openVisits].map(({ id, signInAt }) => ({
    op: 'update',
    type: siteAttendanceType,
    recordId: id,
    payload: { signOutAt: notBefore(signInAt, now) },
  }));

export interface Inducting {
  /** As the worker read it. */
  induction: Induction;
  form: InductionForm;
  signatureImageId: string;
  /** A pass that exists is renewed, and keeps its code. */
  passId: string;
}

/** Issues or renews the pass, and signs its holder in. Refuses a form with a wrong answer. */
export async function inductSteps(
  gate: Gate,
  { induction, form, signatureImageId, passId }: Inducting,
): Promise<{ code: string; steps: GateStep[] }> {
  checked(objectSchema(inductionFormFields(induction)), form);
  const held = await gate.reader.get(inductionPassType, passId);
  const standing = held && (await passStanding(gate, held));
  const now = notBefore(standing?.since ?? null, gate.now);
  const payload = {
    projectId: gate.project.id,
    code: held?.code ?? newPassCode(),
    personName: form.personName,
    company: form.company,
    phone: form.phone || null,
    inductionId: induction.id,
    wordingId: wordingIdOf(induction),
    inductedAt: now,
    signatureImageId,
  };
  const op = held ? 'update' : 'create';
  return {
    code: payload.code,
    steps: [
      ...(standing ? signOutSteps(gate, { ...standing, nightVisits: [] }) : []),
      { op, type: inductionPassType, recordId: passId, payload },
      visitOf({ id: passId, ...payload }, now, held && true),
    ],
  };
}
