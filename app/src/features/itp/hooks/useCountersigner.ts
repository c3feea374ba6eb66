import {
  countersignatureFields,
  type Bag,
  type Fields,
} from '@site-records/domain';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useSetting } from '../../../hooks/useSetting';
import type { Countersigner } from '../application/runItp';
import { useItp } from './useItp';

interface Place {
  itpId: string;
  /** Absent for someone whom the stage does not ask for. They sign in the role that they give. */
  party?: string;
}

/** The form that says who countersigns, with whatever `more` proves it. It keeps no draft, which the next to hold the phone would find. */
export function useCountersignerForm<More extends Bag>(
  { itpId, party }: Place,
  more: { fields?: Fields; initial: More },
  onSubmit: (who: Countersigner, more: More) => Promise<unknown>,
) {
  const projectId = useItp(itpId).run?.itp.projectId;
  const [last, setLast] = useSetting<Omit<Countersigner, 'party'>>(
    `countersigner ${projectId} ${party}`,
  );
  const form = useFieldsForm({
    fields: more.fields ?? countersignatureFields,
    initial: {
      name: '',
      company: '',
      role: party ?? '',
      registration: '',
      ...more.initial,
    },
    async onSubmit(values) {
      const { name, company, role, registration } = values;
      const who = { name, company, role, registration };
      await onSubmit({ ...who, party: party ?? role }, values);
      await setLast(who);
    },
  });
  return {
    ...form,
    /** One engineer signs lot after lot. Their details are offered, and never assumed. */
    sameAsLast:
      last && !form.values.name
        ? {
            text: `Same as last time: ${last.name}, ${last.company}`,
            onPress: () => form.setAll({ ...form.values, ...last }),
          }
        : undefined,
  };
}
