import { refuse } from '../errors';
import { locateLot, locationIdField, locationOf } from '../locations';
import {
  defineRecord,
  derivedId,
  dotted,
  field,
  STAFF,
  type RecordOf,
  type RecordReader,
  type RuleContext,
} from '../records';
import {
  assigneeOf,
  assignmentFields,
  itpForAssignee,
  withAssignment,
} from './assignment';
import { stagesField } from './checklist';
import { stageCorrected, stageToCorrect } from './corrections';
import { fillDetails, lotDetailsField } from './lotDetails';
import { readFamily } from './readLot';
import { REINSPECTION_SCOPES } from './reinspection';
import {
  unstartedStage,
  itpSummaryId,
  itpSummaryType,
  registerPlace,
  withStatus,
} from './summary';
import { planFields } from './template';
import { wordingAsked, wordingRepeated } from './wording';

const fields = {
  projectId: field.project(),
  templateId: field.ref('Template', 'itpTemplate').fixed(),
  templateVersion: field
    .count('Template version')
    .orElse(() => 0)
    .fixed(),
  /** Such as "ITP-7K3Q9M2XB". */
  reference: field.text('Reference').serverSet(),
  /** The template's name and wording when the ITP was started, or last moved. */
  name: field.text('Name').serverSet(),
  documentNumber: planFields.documentNumber.serverSet(),
  revision: planFields.revision.serverSet(),
  parties: planFields.parties.serverSet(),
  stages: stagesField.orElse(() => []).fixed(),
  /** Versions that it has moved from, or that a device moved it to in vain. Work done offline may still follow one. */
  otherVersions: field
    .list(field.count('Other template versions'), { max: 1000 })
    .serverSet()
    .addedLater(),
  details: lotDetailsField.addedLater(),
  /** Its location's name when it was started. */
  location: field.text('Location or lot').fixed(),
  locationId: locationIdField.fixed().addedLater(),
  previousItpId: field.ref('Re-inspection of', 'itp').optional().fixed(),
  reinspectionReason: field.note('Reason for re-inspection').fixed(),
  reinspectionScope: field
    .choice('Items re-inspected', REINSPECTION_SCOPES)
    .optional()
    .fixed(),
  /** Whether it restates one signed stage of the earlier ITP, and does not inspect anew. */
  correction: field.flag('Correction').fixed().addedLater(),
  ...assignmentFields,
  status: field
    .choice('Status', {
      open: 'Open',
      complete: 'Complete',
      withdrawn: 'Withdrawn',
    })
    .orElse(() => 'open')
    .serverSet(),
  completedAt: field.instant('Completed').optional().serverSet(),
  completedBy: field.member('Completed by').optional().serverSet(),
};

export type Itp = RecordOf<typeof fields>;

/** "SD-ITP-007 rev C"; empty for a plan that has neither. */
export const planNumber = ({
  documentNumber,
  revision,
}: Pick<Itp, 'documentNumber' | 'revision'>): string =>
  [
    documentNumber,
    revision && `rev ${revision.replace(/^rev(ision)?\b\.? */i, '')}`,
  ]
    .filter(Boolean)
    .join(' ');

export const itpTitle = (itp: Itp): string => dotted(itp.name, itp.location);

/** A correction has one stage of the earlier ITP, and may ask for more countersigners than that did. */
async function correctionWording(
  itp: Itp,
  previous: Itp | undefined,
  reader: RecordReader,
) {
  const line = await reader.get(
    itpSummaryType,
    itpSummaryId(itp.previousItpId ?? itp.id),
  );
  const stage = stageCorrected(itp.stages, previous, line);
  const repeated =
    previous &&
    (await wordingRepeated(reader, { ...itp, stages: [stage] }, previous));
  if (!repeated || !itp.reinspectionReason.trim()) {
    throw refuse.invalid(
      'A correction needs its original’s templateId, and a reinspectionReason.',
    );
  }
  const parties = itp.stages[0]?.countersigners ?? [];
  return { ...repeated, stages: [stageToCorrect(stage, parties)] };
}

/** A re-inspection repeats all or part of the earlier ITP's wording, and its lot details. Any other ITP follows a version of its template. */
async function wordingFor(itp: Itp, reader: RecordReader) {
  const previous = itp.previousItpId
    ? await reader.get(itpType, itp.previousItpId)
    : undefined;
  const repeated = itp.correction
    ? await correctionWording(itp, previous, reader)
    : previous && (await wordingRepeated(reader, itp, previous));
  if (!repeated && itp.reinspectionScope === 'failed') {
    throw refuse.invalid(
      'A re-inspection of failed items takes its stages from the ITP that previousItpId names.',
    );
  }
  const wording = repeated ?? (await wordingAsked(reader, itp));
  const given = itp.details[0] ? itp.details : (previous?.details ?? []);
  return { ...wording, details: fillDetails(wording.details, given) };
}

/** None that look alike, and no vowels, so that a reference spells nothing. */
const REFERENCE_LETTERS = '23456789BCDFGHJKMNPQRSTVWXYZ';

/** It follows from the id, so it needs no signal and never changes. About one job of 2,000 ITPs in five million has two alike. */
function referenceOf(itpId: string): string {
  const bits = parseInt(derivedId(itpId, 'reference').slice(-12), 16);
  const base = REFERENCE_LETTERS.length;
  const letter = (_: unknown, place: number) =>
    REFERENCE_LETTERS.charAt(Math.floor(bits / base ** place) % base);
  return `ITP-${Array.from({ length: 9 }, letter).join('')}`;
}

/** Withdrawing must never hide work, whoever recorded it: a result, an attachment, an NCR or a re-inspection. */
export async function mayWithdraw(
  reader: RecordReader,
  itpId: string,
): Promise<boolean> {
  const family = await readFamily(reader, itpId);
  return family.every(line =>
    line.itpId === itpId
      ? !line.attached &&
        !line.ncrs?.[0] &&
        line.stages.every(
          one =>
            one.progress === 'blank' ||
            // A correction starts as a copy, which hides nothing until it fails an item.
            (line.correction && one.progress !== 'signed' && !one.failed[0]),
        )
      : line.previousItpId !== itpId || line.status === 'withdrawn',
  );
}

async function withdrawOrReopen(
  itp: Itp,
  { reader, put }: RuleContext<Itp>,
): Promise<Itp> {
  const line = await reader.get(itpSummaryType, itpSummaryId(itp.id));
  if (!line || (itp.withdrawn && !(await mayWithdraw(reader, itp.id)))) {
    throw refuse.invalid(
      'Work has been recorded on this ITP, so it cannot be withdrawn.',
    );
  }
  put(itpSummaryType, {
    ...line,
    assigneeMemberId: itp.assigneeMemberId,
    status: itp.withdrawn ? 'withdrawn' : withStatus(line.stages).status,
  });
  return { ...itp, status: itp.withdrawn ? 'withdrawn' : 'open' };
}

export const itpType = defineRecord(fields, {
  table: 'itp',
  noun: 'ITP',
  title: itpTitle,
  writers: STAFF,
  grants: { subcontractor: { onlyFor: assigneeOf, reads: itpForAssignee } },
  assignee: assigneeOf,
  // Any work that is recorded on it puts it back.
  withdrawable: true,
  indexes: {
    templateId: itp => itp.templateId,
    locationId: locationOf,
    openFor: itp => (itp.status === 'open' ? itp.assigneeMemberId : null),
  },
  async rules(merged, context): Promise<Itp> {
    const { before, reader, put } = context;
    const itp = await withAssignment(merged, context);
    if (before) {
      const unnamed = itp.details.find(one => !one.label);
      if (unnamed) {
        throw refuse.invalid(`This plan has no lot detail ${unnamed.id}.`);
      }
      if (before.withdrawn && !itp.withdrawn) {
        await locateLot({ ...itp, locationId: locationOf(itp) }, context);
      }
      return itp.withdrawn === before.withdrawn
        ? itp
        : withdrawOrReopen(itp, context);
    }
    const previous =
      itp.previousItpId &&
      (await reader.get(itpSummaryType, itpSummaryId(itp.previousItpId)));
    const started = {
      ...itp,
      ...(await wordingFor(itp, reader)),
      reference: referenceOf(itp.id),
      locationId: await locateLot(
        previous ? { ...itp, locationId: locationOf(previous) } : itp,
        context,
      ),
      withdrawn: false,
    };
    put(itpSummaryType, {
      id: itpSummaryId(itp.id),
      companyId: itp.companyId,
      createdBy: itp.createdBy,
      createdAt: itp.createdAt,
      projectId: itp.projectId,
      itpId: itp.id,
      templateId: itp.templateId,
      previousItpId: itp.previousItpId,
      correction: itp.correction,
      assigneeMemberId: itp.assigneeMemberId,
      reference: started.reference,
      name: started.name,
      location: itp.location,
      locationId: started.locationId,
      attached: false,
      ncrs: undefined,
      openConditions: undefined,
      place: previous ? previous.place : registerPlace(itp),
      ...withStatus(started.stages.map(unstartedStage)),
    });
    return started;
  },
  diary: itp =>
    itp.completedAt && !itp.correction
      ? [
          {
            key: 'complete',
            kind: 'itpCompleted',
            at: itp.completedAt,
            by: itp.completedBy,
            describe: () => ({ title: 'ITP complete', detail: itpTitle(itp) }),
          },
        ]
      : [],
});
