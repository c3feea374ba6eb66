import {
  addressFields,
  checked,
  dispatchType,
  objectSchema,
  recipientType,
  type Address,
  type SiteDay,
} from '@site-records/domain';
import { useState } from 'react';
import { useRecordList } from '../../../hooks/useRecords';

const addressSchema = objectSchema(addressFields);

/** Whom something is about to go to: the project's recipients that `isDue` picks or, given `someoneElse`, that person. */
export function useAddressees(
  projectId: string,
  someoneElse?: Address,
  isDue: (recipient: Address) => boolean = () => true,
) {
  const { data } = useRecordList(recipientType, { projectId });
  const recipients = data ?? [];
  const [toggled, setToggled] = useState<string[]>([]);
  const [other, setOther] = useState(someoneElse ?? null);
  const due = someoneElse ? [] : recipients.filter(isDue).map(({ id }) => id);
  const isTicked = (id: string) => toggled.includes(id) !== due.includes(id);
  const ticked = recipients.filter(({ id }) => isTicked(id));
  const typed =
    other && (other.name.trim() || other.email.trim()) ? other : null;
  return {
    ready: !!data,
    recipients,
    isTicked,
    toggle: (id: string) =>
      setToggled(ids =>
        ids.includes(id) ? ids.filter(one => one !== id) : [...ids, id],
      ),
    other,
    setOther,
    any: ticked.length > 0 || !!typed,
    /** Throws if the address that was typed is not whole. */
    chosen(): Address[] {
      const own = typed && {
        name: typed.name.trim(),
        email: typed.email.trim(),
      };
      return own ? [checked<Address>(addressSchema, own), ...ticked] : ticked;
    },
  };
}

/** An addendum brings its whole day to anyone who lacks it, so it goes unasked only where that day went. */
export function useDayAddressees({ projectId, signoffs }: SiteDay) {
  const by = { aboutId: signoffs.map(({ id }) => id) };
  const sent = useRecordList(dispatchType, { by }).data;
  const to = useAddressees(
    projectId,
    undefined,
    ({ name, email }) =>
      signoffs.length === 0 ||
      !!sent?.some(one => one.email === email || one.name === name),
  );
  return { ...to, ready: to.ready && !!sent };
}

export type Addressees = ReturnType<typeof useAddressees>;
