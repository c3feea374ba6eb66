import {
  ADMINS,
  canonicalJson,
  defineRecord,
  derivedId,
  field,
  notInDiary,
  type RecordOf,
  type RecordReader,
} from '../records';

export const MOST_INDUCTION_QUESTIONS = 50;

const fields = {
  projectId: field.project(),
  contentText: field.text('Induction text', { long: true }),
  questions: field.list(
    field.group('Questions', {
      text: field.text('Question', { long: true }),
      /** The right answer. */
      answerYes: field.flag('Answer is yes'),
    }),
    { max: MOST_INDUCTION_QUESTIONS },
  ),
  version: field.count('Version').serverSet(),
};

export type Induction = RecordOf<typeof fields>;

/** Every wording that a project's induction has had, kept as evidence of what each worker signed. */
export const inductionWordingType = defineRecord(fields, {
  table: 'inductionWording',
  noun: 'induction wording',
  title: wording => `Induction, version ${wording.version}`,
  writers: [],
  diary: notInDiary,
});

/** It follows from the words alone, since versions saved offline are renumbered as they arrive. */
export const wordingIdOf = ({ projectId, contentText, questions }: Induction) =>
  derivedId(projectId, canonicalJson({ contentText, questions }));

/** The induction that workers take: the one saved last, should two admins each have written one. */
export async function currentInduction(
  reader: RecordReader,
  projectId: string,
): Promise<Induction | undefined> {
  const all = await reader.list(inductionType, { projectId });
  return all.sort((a, b) => b.version - a.version)[0];
}

export const inductionType = defineRecord(fields, {
  table: 'induction',
  noun: 'induction',
  title: induction => `Induction, version ${induction.version}`,
  writers: ADMINS,
  async rules(merged, { actor, at, reader, put }): Promise<Induction> {
    const last = await currentInduction(reader, merged.projectId);
    const induction = { ...merged, version: (last?.version ?? 0) + 1 };
    const id = wordingIdOf(induction);
    if (!(await reader.get(inductionWordingType, id))) {
      put(inductionWordingType, {
        ...induction,
        id,
        createdBy: actor.memberId,
        createdAt: at,
      });
    }
    return induction;
  },
  diary: notInDiary,
});
