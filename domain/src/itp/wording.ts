import { refuse } from '../errors';
import { sameValue, type RecordReader } from '../records';
import type { Stage } from './checklist';
import { isPartOf } from './reinspection';
import {
  itpTemplateType,
  itpTemplateVersionType,
  planOf,
  templateVersionId,
  type ItpTemplateVersion,
  type Plan,
} from './template';

/** What an ITP copies from its template. */
export interface Wording extends Plan {
  name: string;
  stages: Stage[];
  templateVersion: number;
}

interface Asked {
  templateId: string;
  /** 0 for the latest. */
  templateVersion: number;
  /** Empty where the sender names only a version. */
  stages: Stage[];
}

export const readVersion = (
  reader: RecordReader,
  templateId: string,
  version: number,
) => reader.get(itpTemplateVersionType, templateVersionId(templateId, version));

export const wordingOf = (kept: ItpTemplateVersion): Wording => ({
  ...planOf(kept),
  name: kept.name,
  stages: kept.stages,
  templateVersion: kept.version,
});

/** The kept version that has these stages; with none, the version that is named. */
export async function wordingAsked(
  reader: RecordReader,
  { templateId, templateVersion, stages }: Asked,
): Promise<Wording> {
  // A device sends the stages, and may have been offline when the template was retired.
  const template =
    stages[0] && templateVersion
      ? undefined
      : await reader.get(itpTemplateType, templateId);
  if (template?.status === 'removed' && !stages[0]) {
    throw refuse.invalid(`“${template.name}” is retired.`);
  }
  const number = templateVersion || (template?.version ?? 0);
  const named = await readVersion(reader, templateId, number);
  // Versions saved offline are renumbered in the order that they arrive.
  const kept =
    stages.length === 0 || sameValue(named?.stages, stages)
      ? named
      : (await reader.list(itpTemplateVersionType, { by: { templateId } }))
          .sort((a, b) => b.version - a.version)
          .find(version => sameValue(version.stages, stages));
  if (!kept) {
    throw refuse.waitingFor('the template version that this ITP follows');
  }
  return wordingOf(kept);
}

/** A re-inspection's wording, if its stages are all or part of the earlier ITP's, as that is or as it was before a move. */
export async function wordingRepeated(
  reader: RecordReader,
  { templateId, stages }: Asked,
  previous: Wording & { templateId: string; otherVersions: number[] },
): Promise<Wording | undefined> {
  const candidates = previous.templateId === templateId ? [previous] : [];
  const others: Wording[] = [];
  for (const version of candidates.flatMap(one => one.otherVersions)) {
    const kept = await readVersion(reader, templateId, version);
    others.push(...(kept ? [wordingOf(kept)] : []));
  }
  const whole = [...candidates, ...others].find(one =>
    isPartOf(stages, one.stages),
  );
  return (
    whole && {
      ...planOf(whole),
      name: whole.name,
      stages,
      templateVersion: whole.templateVersion,
    }
  );
}
