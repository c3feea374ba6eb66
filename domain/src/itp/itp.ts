import { refuse } from '../errors';
import {
  defineRecord,
  dotted,
  field,
  sameValue,
  STAFF,
  type RecordOf,
  type RecordReader,
} from '../records';
import { stagesField } from './checklist';
import {
  itpTemplateType,
  itpTemplateVersionType,
  templateVersionId,
  type ItpTemplateVersion,
} from './template';

const fields = {
  projectId: field.project(),
  templateId: field.ref('Template', 'itpTemplate').fixed(),
  templateVersion: field
    .count('Template version')
    .orElse(() => 0)
    .fixed(),
  /** The template's name and wording when the ITP was started. */
  name: field.text('Name').serverSet(),
  stages: stagesField.orElse(() => []).fixed(),
  location: field.text('Location or lot').fixed(),
  previousItpId: field.ref('Re-inspection of', 'itp').optional().fixed(),
  status: field
    .choice('Status', { open: 'Open', complete: 'Complete' })
    .orElse(() => 'open')
    .serverSet(),
  completedAt: field.instant('Completed').optional().serverSet(),
  completedBy: field.member('Completed by').optional().serverSet(),
};

export type Itp = RecordOf<typeof fields>;

export const itpTitle = (itp: Itp): string => dotted(itp.name, itp.location);

/** The kept version whose wording the ITP carries; with no wording, the version that it names, or the latest. */
async function versionFor(
  itp: Itp,
  reader: RecordReader,
): Promise<ItpTemplateVersion | undefined> {
  const { templateId, stages } = itp;
  const number =
    itp.templateVersion ||
    ((await reader.get(itpTemplateType, templateId))?.version ?? 0);
  const named = await reader.get(
    itpTemplateVersionType,
    templateVersionId(templateId, number),
  );
  if (stages.length === 0 || sameValue(named?.stages, stages)) {
    return named;
  }
  // Versions saved offline are renumbered in the order that they arrive.
  const kept = await reader.list(itpTemplateVersionType, {
    parentKey: templateId,
  });
  return kept
    .sort((a, b) => b.version - a.version)
    .find(version => sameValue(version.stages, stages));
}

export const itpType = defineRecord(fields, {
  table: 'itp',
  noun: 'ITP',
  title: itpTitle,
  writers: STAFF,
  parentKey: itp => itp.templateId,
  async rules(itp, { before, reader }) {
    if (before) {
      return itp;
    }
    const kept = await versionFor(itp, reader);
    if (!kept) {
      throw refuse.waitingFor('the template version that this ITP follows');
    }
    const { name, stages, version } = kept;
    return { ...itp, name, stages, templateVersion: version };
  },
  diary: itp =>
    itp.completedAt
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
