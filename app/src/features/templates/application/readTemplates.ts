import {
  itpTemplateType,
  itpTemplateVersionType,
  templateChanges,
  templateVersionId,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

export async function readTemplateList(records: LocalRecords) {
  const templates = await records.list(itpTemplateType);
  return templates
    .map(({ id, name, documentNumber, revision, version, stages, status }) => ({
      documentNumber,
      revision,
      retired: status === 'removed',
      id,
      name,
      version,
      stages: stages.length,
    }))
    .sort(
      (a, b) =>
        Number(a.retired) - Number(b.retired) || a.name.localeCompare(b.name),
    );
}

/** Newest first. */
export async function readVersions(records: LocalRecords, templateId: string) {
  const kept = await records.list(itpTemplateVersionType, {
    by: { templateId },
  });
  return kept
    .map(({ version, name, revision, createdAt, createdBy }) => ({
      revision,
      version,
      name,
      createdAt,
      createdBy,
    }))
    .sort((a, b) => b.version - a.version);
}

export async function readVersion(
  records: LocalRecords,
  templateId: string,
  version: number,
) {
  const numbered = (number: number) =>
    records.get(itpTemplateVersionType, templateVersionId(templateId, number));
  const [kept, before, current] = await Promise.all([
    numbered(version),
    numbered(version - 1),
    records.get(itpTemplateType, templateId),
  ]);
  return (
    kept &&
    current && {
      kept,
      changes: before ? templateChanges(before, kept) : [],
      current: { id: current.id, seq: current.seq, version: current.version },
    }
  );
}
