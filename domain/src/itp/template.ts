import { refuse } from '../errors';
import {
  ADMINS,
  defineRecord,
  derivedId,
  field,
  notInDiary,
  sameValue,
  type RecordOf,
  type ValuesOf,
} from '../records';
import { stagesField } from './checklist';
import { MOST_PARTIES, partiesField, withPoints } from './parties';

export const MOST_LOT_DETAILS = 30;

const detailFields = {
  id: field.key(),
  label: field.text('Lot detail'),
  unit: field.note('Unit', { long: false }),
};

/** A blank to fill in for each lot, such as the mix or the drawing's revision. */
export type LotDetail = ValuesOf<typeof detailFields>;

/** What a plan says besides its name and stages. */
export const planFields = {
  documentNumber: field.note('Document number', { long: false }).addedLater(),
  revision: field.note('Revision', { long: false }).addedLater(),
  parties: partiesField.addedLater(),
  details: field
    .list(field.group('Lot details', detailFields), { max: MOST_LOT_DETAILS })
    .addedLater(),
};

export type Plan = ValuesOf<typeof planFields>;

export const planOf = (from: Plan): Plan => ({
  documentNumber: from.documentNumber,
  revision: from.revision,
  parties: from.parties,
  details: from.details,
});

const versionFields = {
  templateId: field.ref('Template', 'itpTemplate'),
  version: field.count('Version'),
  name: field.text('Template name'),
  ...planFields,
  stages: stagesField,
};

export type ItpTemplateVersion = RecordOf<typeof versionFields>;

/** Every saved wording of a template, kept for good. */
export const itpTemplateVersionType = defineRecord(versionFields, {
  table: 'itpTemplateVersion',
  noun: 'template version',
  title: kept => `${kept.name}, version ${kept.version}`,
  writers: [],
  indexes: { templateId: kept => kept.templateId },
  partOf: kept => kept.templateId,
  diary: notInDiary,
});

export const templateVersionId = (templateId: string, version: number) =>
  derivedId(templateId, `version ${version}`);

const fields = {
  name: versionFields.name,
  ...planFields,
  stages: stagesField,
  version: versionFields.version.serverSet(),
  /** A retired template is no longer offered for new ITPs. */
  status: field
    .choice('Status', { active: 'In use', removed: 'Retired' })
    .orElse(() => 'active'),
};

export type ItpTemplate = RecordOf<typeof fields>;

export const itpTemplateType = defineRecord(fields, {
  table: 'itpTemplate',
  noun: 'ITP template',
  title: template => template.name,
  writers: ADMINS,
  rules(merged, { before, actor, at, put }) {
    const template = {
      ...merged,
      stages: merged.stages.map(stage => withPoints(stage, merged.parties)),
    };
    if (template.stages.some(one => one.countersigners.length > MOST_PARTIES)) {
      throw refuse.invalid(
        `A stage is limited to ${MOST_PARTIES} countersigners.`,
      );
    }
    if (sameValue(before, { ...template, status: before?.status })) {
      return template;
    }
    const version = (before?.version ?? 0) + 1;
    put(itpTemplateVersionType, {
      id: templateVersionId(template.id, version),
      companyId: template.companyId,
      createdBy: actor.memberId,
      createdAt: at,
      templateId: template.id,
      version,
      name: template.name,
      ...planOf(template),
      stages: template.stages,
    });
    return { ...template, version };
  },
  diary: notInDiary,
});
