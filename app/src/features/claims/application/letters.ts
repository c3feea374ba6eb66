import {
  clientLines,
  delayEventType,
  diarySignoffType,
  dispatchType,
  filesToSeal,
  letterType,
  looseName,
  nextId,
  readEvidence,
  recipientType,
  RecordOverlay,
  siteDate,
  siteInstructionType,
  stillThere,
  type Address,
  type DelayEvent,
  type Letter,
  type Project,
  type SiteInstruction,
  type Step,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import { describeFile } from '../../../infrastructure/files/fileService';
import {
  keepSignature,
  type Signature,
} from '../../../infrastructure/files/keepSignature';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { creating } from '../../../infrastructure/records/recordWriter';
import {
  dispatching,
  readInternal,
} from '../../../infrastructure/records/sending';

export type Site = Pick<Project, 'id' | 'timeZone'>;

/** A letter before it is signed. */
export type Draft = Pick<Letter, 'projectId' | 'kind'> &
  Partial<Omit<Letter, 'copyIds' | 'projectAsSigned' | ServerSet>>;

type ServerSet =
  | 'signedBy'
  | 'receivedAt'
  | 'firstReceivedAt'
  | 'device'
  | 'clockSkewMs'
  | 'pdfId';

/** Those that the server has, or will get from here. A deadline must not wait on a file that is on another phone. */
async function withinReach(records: LocalRecords, ids: readonly string[]) {
  const found = [];
  for (const id of new Set(ids)) {
    const coming = (await records.ownFile(id))?.state === 'pending';
    if (coming || (await describeFile(records, id))?.uploaded) {
      found.push(id);
    }
  }
  return found;
}

/** What an event shows a client: its evidence, less what is internal. */
export async function readEventEvidence(
  records: LocalRecords,
  site: Site,
  event: DelayEvent,
) {
  const all = stillThere(event.links).map(({ id, table }) => ({ id, table }));
  const ids = all.map(({ id }) => id);
  const internal = await readInternal(records, ids);
  const links = all.filter(({ id }) => !internal.includes(id));
  const reader = new RecordOverlay(records);
  const evidence = await readEvidence(reader, site, links);
  const signoffs = await records.list(diarySignoffType, {
    projectId: site.id,
    by: { date: evidence.dates },
  });
  return {
    ...evidence,
    links,
    signoffs: signoffs.sort((a, b) => a.date.localeCompare(b.date)),
    internalLines: (
      await readEvidence(
        reader,
        site,
        all.filter(({ id }) => internal.includes(id)),
      )
    ).lines,
  };
}

export type EventEvidence = Awaited<ReturnType<typeof readEventEvidence>>;

/** An event's notice or claim as it would be signed now, with what it would lack. */
export async function readEventLetter(
  records: LocalRecords,
  site: Site,
  eventId: string,
  kind: Step,
) {
  const event = await records.get(delayEventType, eventId);
  if (!event) {
    return null;
  }
  const evidence = await readEventEvidence(records, site, event);
  const isClaim = kind === 'claim';
  const shown = clientLines(evidence.lines, { subjects: new Set() });
  const photos = new Set(isClaim ? shown.flatMap(line => line.photoIds) : []);
  const photoIds = await withinReach(records, [...photos]);
  const enclosed = [];
  for (const signoff of isClaim ? evidence.signoffs : []) {
    const files = filesToSeal(diarySignoffType, signoff).map(({ id }) => id);
    if (
      signoff.pdfId ||
      (await withinReach(records, files)).length === files.length
    ) {
      enclosed.push(signoff);
    }
  }
  const enclosedDates = enclosed.map(({ date }) => date);
  const draft: Draft = {
    projectId: site.id,
    kind,
    eventId,
    subject: event.title,
    text: event.description,
    happenedOn: event.date,
    cause: event.cause,
    workHeldUp: event.workHeldUp,
    links: evidence.links,
    photoIds,
    signoffIds: enclosed.map(({ id }) => id),
  };
  return {
    draft,
    daysLost: evidence.daysLost,
    enclosedLines: enclosed.flatMap(one => [...one.facts, ...one.entries]),
    enclosedDays: new Set(enclosedDates).size,
    daysNotEnclosed: evidence.dates.filter(one => !enclosedDates.includes(one)),
    photosLeftOut: photos.size - photoIds.length,
  };
}

/** The address that this person's last confirmation went to, or else theirs among the recipients. */
async function knownEmail(
  records: LocalRecords,
  { projectId, givenBy }: SiteInstruction,
) {
  const confirmed = await records.pick(
    siteInstructionType,
    { projectId },
    'id',
    'givenBy',
  );
  const isThem = (name: string) => looseName(name) === looseName(givenBy);
  const aboutId = confirmed.flatMap(one => (isThem(one.givenBy) ? one.id : []));
  const letters = await records.list(letterType, { by: { aboutId } });
  const known = [
    ...(await records.list(recipientType, { projectId })),
    ...(await records.list(dispatchType, {
      by: { aboutId: letters.map(({ id }) => id) },
    })),
  ];
  return known.filter(({ name }) => isThem(name)).at(-1)?.email ?? '';
}

export async function readConfirmation(
  records: LocalRecords,
  site: Site,
  instructionId: string,
) {
  const instruction = await records.get(siteInstructionType, instructionId);
  if (!instruction) {
    return null;
  }
  const { givenBy, text, givenAt, photoIds } = instruction;
  const draft: Draft = {
    projectId: site.id,
    kind: 'confirmation',
    instructionId,
    subject: givenBy,
    text,
    happenedOn: siteDate(givenAt, site.timeZone),
    givenAt,
    photoIds: await withinReach(records, photoIds),
  };
  return {
    draft,
    giver: { name: givenBy, email: await knownEmail(records, instruction) },
  };
}

/** Returns the letter's id. */
export async function signLetter(
  device: Device,
  draft: Draft,
  signature: Signature,
  to: readonly Address[],
): Promise<string> {
  const { projectId } = draft;
  const letterId = nextId();
  const signed = {
    ...draft,
    addressees: [...new Set(to.map(({ name }) => name))],
    ...(await keepSignature(device, projectId, signature)),
  };
  await device.writer.commit([
    creating(letterType, signed, letterId),
    ...dispatching({ projectId, letterId }, to),
  ]);
  return letterId;
}
