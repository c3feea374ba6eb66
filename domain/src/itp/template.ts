import {
  ADMINS,
  defineRecord,
  derivedId,
  field,
  notInDiary,
  sameValue,
  type RecordOf,
} from '../records';
import { stagesField } from './checklist';

const versionFields = {
  templateId: field.ref('Template', 'itpTemplate'),
  version: field.count('Version'),
  name: field.text('Template name'),
  stages: stagesField,
};

export type ItpTemplateVersion = RecordOf<typeof versionFields>;

/** Every saved wording of a template, kept for good. */
export const itpTemplateVersionType = defineRecord(versionFields, {
  table: 'itpTemplateVersion',
  noun: 'template version',
  title: kept => `${kept.name}, version ${kept.version}`,
  writers: [],
  parentKey: kept => kept.templateId,
  diary: notInDiary,
});

export const templateVersionId = (templateId: string, version: number) =>
  derivedId(templateId, `version ${version}`);

const fields = {
  name: versionFields.name,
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
  rules(template, { before, actor, at, put }) {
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
      stages: template.stages,
    });
    return { ...template, version };
  },
  diary: notInDiary,
});
