import { inductionType, MOST_INDUCTION_QUESTIONS } from '@site-records/domain';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import { useGo } from '../../../navigation/useGo';
import type { Site } from '../application/readInductions';
import { saveInduction } from '../application/writeInduction';

export function useInductionEditor({ project, induction }: Site) {
  const device = useDevice();
  const { back } = useGo();
  const form = useChangesForm(`induction ${project.id}`, {
    fields: inductionType.fields,
    seen: {
      contentText: induction?.contentText ?? '',
      questions: induction?.questions ?? [],
    },
    seq: induction?.seq ?? 0,
    async onSave({ values, seq }) {
      await saveInduction(
        device,
        { projectId: project.id, ...values },
        induction && { id: induction.id, seq },
      );
      back();
    },
  });
  const { questions } = form.values;
  return {
    form,
    addQuestion:
      questions.length < MOST_INDUCTION_QUESTIONS &&
      (() =>
        form.set('questions', [...questions, { text: '', answerYes: true }])),
    removeQuestion: (index: number) =>
      form.set(
        'questions',
        questions.filter((_, at) => at !== index),
      ),
    back,
  };
}
