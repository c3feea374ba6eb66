import { codeCheckFields } from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useSetting } from '../../../hooks/useSetting';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { checkOwnerCode, sendOwnerCode } from '../../account';
import {
  GUEST_SETTING,
  endGuestLock,
  lockForGuests,
  newPinFields,
  pinFields,
  sessionOf,
  unlockFromGuests,
  type GuestLock,
  type HandOver,
} from '../application/guestLock';

/** Undefined while it is being read, and null unless the device is in a guest's hands. */
export function useGuestLock() {
  const { account } = useDevice();
  const [lock] = useSetting<GuestLock>(GUEST_SETTING);
  return lock && lock.session !== sessionOf(account) ? null : lock;
}

export function useHandOver(asked: HandOver, onLocked: () => void) {
  const device = useDevice();
  return useFieldsForm({
    fields: newPinFields,
    initial: { pin: '', again: '' },
    onSubmit: ({ pin }) =>
      lockForGuests(device, { ...asked, pin }).then(onLocked),
  });
}

/** The PIN or, failing that, an emailed code. Nobody is signed out, so a guest can lock nobody out. */
export function useHandBack() {
  const device = useDevice();
  const [codeSent, setCodeSent] = useState(false);
  return {
    form: useFieldsForm({
      fields: pinFields,
      initial: { pin: '' },
      onSubmit: ({ pin }) => unlockFromGuests(device, pin),
    }),
    codeSent,
    sendCode: useAction(async () => {
      await sendOwnerCode(device);
      setCodeSent(true);
    }),
    codeForm: useFieldsForm({
      fields: codeCheckFields,
      initial: { code: '' },
      async onSubmit({ code }) {
        await checkOwnerCode(device, code);
        await endGuestLock(device);
      },
    }),
  };
}
