import { inductionType, MOST_INDUCTION_QUESTIONS } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useGo } from '../../../navigation/useGo';
import type { Site } from '../application/readInductions';
import { saveInduction } from '../application/writeInduction';

export function useInductionEditor({ project, induction }: Site) {
  const device = useDevice();
  const { back } = useGo();
  const form = useDraftForm(`induction ${project.id}`, {
    fields: inductionType.fields,
    initial: {
      contentText: induction?.contentText ?? '',
      questions: induction?.questions ?? [],
      seen: induction && { id: induction.id, seq: induction.seq },
    },
    async onSubmit({ seen, ...wording }) {
      await saveInduction(device, { projectId: project.id, ...wording }, seen);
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
