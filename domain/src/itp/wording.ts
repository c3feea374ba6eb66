import { refuse } from '../errors';
import { sameValue, type RecordReader } from '../records';
import type { Stage } from './checklist';
import { isPartOf, onlyItems, type ItemAddress } from './reinspection';
import { sameItem } from './setAside';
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

type Followed = Wording & { templateId: string; otherVersions: number[] };

/** An ITP's own wording, then that of each version in which work on it may have been recorded. */
export async function readWordings(
  reader: RecordReader,
  itp: Followed,
): Promise<Wording[]> {
  const { templateId, templateVersion, otherVersions } = itp;
  const wordings: Wording[] = [itp];
  for (const version of otherVersions[0]
    ? [templateVersion, ...otherVersions]
    : []) {
    const kept = await readVersion(reader, templateId, version);
    wordings.push(...(kept ? [wordingOf(kept)] : []));
  }
  return wordings;
}

/** An item's stage, cut down to that item, in the first of these wordings that has it. */
export const stageWith = (
  wordings: readonly Wording[],
  item: ItemAddress,
): Stage | undefined =>
  wordings.flatMap(({ stages }) => onlyItems(stages, [item]))[0];

/** Whether signing `stage` can stand for `other`: it has each of its items, word for word, and its countersigners. */
export const asksAsMuch = (stage: Stage, other: Stage): boolean =>
  other.countersigners.every(party => stage.countersigners.includes(party)) &&
  other.items.every(item =>
    sameItem(
      item,
      stage.items.find(({ id }) => id === item.id),
    ),
  );

/** A re-inspection's wording, if its stages are all or part of one of the earlier ITP's. */
export async function wordingRepeated(
  reader: RecordReader,
  { templateId, stages }: Asked,
  previous: Followed,
): Promise<Wording | undefined> {
  const candidates =
    previous.templateId === templateId
      ? await readWordings(reader, previous)
      : [];
  const whole = candidates.find(one => isPartOf(stages, one.stages));
  return (
    whole && {
      ...planOf(whole),
      name: whole.name,
      stages,
      templateVersion: whole.templateVersion,
    }
  );
}
