import {
  answerName,
  blankInductionForm,
  inductionFormFields,
  inductionPassType,
  sameValue,
  wordingIdOf,
  type Induction,
  type InductionForm,
  type InductionPass,
  type Project,
} from '@site-records/domain';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { tellError } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useSetting } from '../../../hooks/useSetting';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useRecord } from '../../../hooks/useRecords';
import { GUEST_SETTING, type GuestLock } from '../application/guestLock';
import { inductWorker } from '../application/workGate';

/** Whose turn it is at the guest screen: a new worker's, or that of one who is renewing or has just been given a pass. */
export function useGuestTurn(lock: GuestLock) {
  const [, setLock] = useSetting<GuestLock>(GUEST_SETTING);
  const [issuedId, setIssuedId] = useState<string | null>(null);
  const renew = (passId: string | null) =>
    setLock({ ...lock, passId }).catch(tellError);
  return {
    renewing: useRecord(inductionPassType, lock.passId),
    renew,
    issuedId,
    async issued(passId: string) {
      setIssuedId(passId);
      await renew(null);
    },
    next: () => setIssuedId(null),
  };
}

/** Their details, and their answers to the questions that are still asked. A signature was for the old wording. */
function carriedOver(form: InductionForm, from: Induction, to: Induction) {
  const answers = to.questions.map((question, index) => {
    const was = from.questions.findIndex(one => sameValue(one, question));
    return [answerName(index), form[answerName(was)] ?? ''];
  });
  return { ...blankInductionForm(to, form), ...Object.fromEntries(answers) };
}

/** It keeps no draft, which the next guest would see. */
export function useGuestForm(
  project: Project,
  induction: Induction,
  held: InductionPass | undefined,
  onIssued: (passId: string) => Promise<void>,
) {
  const device = useDevice();
  const form = useFieldsForm({
    fields: useMemo(() => inductionFormFields(induction), [induction]),
    initial: blankInductionForm(induction, held),
    onSubmit: async filled =>
      onIssued(
        await inductWorker(device, project, induction, filled, held?.id),
      ),
  });
  const wordingId = wordingIdOf(induction);
  const shown = useRef(induction);
  const [reworded, setReworded] = useState(false);
  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = induction;
    if (wordingIdOf(before) !== wordingId) {
      setReworded(!sameValue(form.values, blankInductionForm(before, held)));
      form.setAll(carriedOver(form.values, before, induction));
    }
  }, [form, held, induction, wordingId]);
  return {
    form,
    wordingId,
    /** The induction was edited after the guest began, and they have not signed since. */
    reworded: reworded && !form.values.signature,
  };
}
