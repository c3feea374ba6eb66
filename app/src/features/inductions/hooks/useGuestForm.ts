import {
  blankInductionForm,
  inductionFormFields,
  inductionPassType,
  type Induction,
  type InductionPass,
  type Project,
} from '@site-records/domain';
import { useMemo, useState } from 'react';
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

/** It keeps no draft, which the next guest would see. */
export function useGuestForm(
  project: Project,
  induction: Induction,
  held: InductionPass | undefined,
  onIssued: (passId: string) => Promise<void>,
) {
  const device = useDevice();
  return useFieldsForm({
    fields: useMemo(() => inductionFormFields(induction), [induction]),
    initial: blankInductionForm(induction, held),
    onSubmit: async form =>
      onIssued(await inductWorker(device, project, induction, form, held?.id)),
  });
}
