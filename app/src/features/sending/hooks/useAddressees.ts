import {
  addressFields,
  checked,
  objectSchema,
  recipientType,
  type Address,
} from '@site-records/domain';
import { useState } from 'react';
import { useRecordList } from '../../../hooks/useRecords';

const addressSchema = objectSchema(addressFields);

/** Whom something is about to go to: the project's recipients or, given `someoneElse`, that person. */
export function useAddressees(projectId: string, someoneElse?: Address) {
  const { data } = useRecordList(recipientType, { projectId });
  const recipients = data ?? [];
  const [toggled, setToggled] = useState<string[]>([]);
  const [other, setOther] = useState(someoneElse ?? null);
  const isTicked = (id: string) => toggled.includes(id) === !!someoneElse;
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

export type Addressees = ReturnType<typeof useAddressees>;
