import {
  checkResults,
  itemsField,
  resultsField,
  signOffFields,
  tallyResults,
  witnessSignOff,
} from '../itp';
import {
  ADMINS,
  counted,
  defineRecord,
  dotted,
  field,
  notInDiary,
  STAFF,
  type RecordOf,
} from '../records';
import { starterWalk } from './starterWalk';

const templateFields = { name: field.text('Template name'), items: itemsField };

export type WalkTemplate = RecordOf<typeof templateFields>;

export const walkTemplateType = defineRecord(templateFields, {
  table: 'walkTemplate',
  noun: 'walk template',
  title: template => template.name,
  writers: ADMINS,
  withdrawable: true,
  diary: notInDiary,
});

const fields = {
  projectId: field.project(),
  /** Null for the starter template. */
  templateId: field.ref('Template', 'walkTemplate').optional().fixed(),
  /** The template's name and items when the walk was started. */
  name: field.note('Name', { long: false }).fixed(),
  items: itemsField.orElse(() => []).fixed(),
  results: resultsField,
  ...signOffFields,
};

export type SafetyWalk = RecordOf<typeof fields>;

export const safetyWalkType = defineRecord(fields, {
  table: 'safetyWalk',
  noun: 'safety walk',
  title: walk => walk.name,
  writers: STAFF,
  withdrawable: true,
  isLocked: walk => walk.locked,
  async rules(walk, context) {
    let { name, items } = walk;
    if (!name || items.length === 0) {
      const template =
        (walk.templateId &&
          (await context.reader.get(walkTemplateType, walk.templateId))) ||
        starterWalk();
      name ||= template.name;
      items = items.length > 0 ? items : template.items;
    }
    checkResults(items, walk.results, walk.locked);
    return witnessSignOff({ ...walk, name, items }, context);
  },
  diary: walk =>
    walk.signedAt
      ? [
          {
            key: 'signed',
            kind: 'walkSigned',
            at: walk.signedAt,
            by: walk.signedBy,
            byName: walk.signerName ?? undefined,
            photoIds: walk.results.flatMap(result => result.photoIds),
            describe() {
              const { fail } = tallyResults(walk.results);
              return {
                title: 'Safety walk signed',
                detail: dotted(
                  walk.name,
                  fail > 0 && counted(fail, 'failed item'),
                ),
              };
            },
          },
        ]
      : [],
});
