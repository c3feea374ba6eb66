import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useSetting } from '../../../hooks/useSetting';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useLeave } from '../../account';
import {
  GUEST_SETTING,
  lockForGuests,
  pinFields,
  sessionOf,
  unlockFromGuests,
  type GuestLock,
} from '../application/guestLock';

/** Undefined while it is being read, and null unless the device is in a guest's hands. */
export function useGuestLock() {
  const { account } = useDevice();
  const [lock] = useSetting<GuestLock>(GUEST_SETTING);
  return lock && lock.session !== sessionOf(account) ? null : lock;
}

const usePinForm = (onPin: (pin: string) => Promise<unknown>) =>
  useFieldsForm({
    fields: pinFields,
    initial: { pin: '' },
    onSubmit: ({ pin }) => onPin(pin),
  });

export function useHandOver(projectId: string, passId: string | null) {
  const device = useDevice();
  return usePinForm(pin => lockForGuests(device, { projectId, passId, pin }));
}

export function useHandBack() {
  const device = useDevice();
  return {
    form: usePinForm(pin => unlockFromGuests(device, pin)),
    signOut: useAction(useLeave()),
  };
}
