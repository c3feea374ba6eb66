import {
  countersignatureFields,
  type Bag,
  type Fields,
} from '@site-records/domain';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { Countersigner } from '../application/runItp';

interface Place {
  itpId: string;
  stageId: string;
  /** Absent for someone whom the stage does not ask for. They sign in the role that they give. */
  party?: string;
}

/** The form that says who countersigns, with whatever `more` proves it. */
export function useCountersignerForm<More extends Bag>(
  { itpId, stageId, party }: Place,
  more: { kind: string; fields?: Fields; initial: More },
  onSubmit: (who: Countersigner, more: More) => Promise<unknown>,
) {
  return useDraftForm(`${more.kind} ${itpId} ${stageId} ${party}`, {
    fields: more.fields ?? countersignatureFields,
    initial: {
      name: '',
      company: '',
      role: party ?? '',
      registration: '',
      ...more.initial,
    },
    onSubmit(values) {
      const { name, company, role, registration } = values;
      return onSubmit(
        { party: party ?? role, name, company, role, registration },
        values,
      );
    },
  });
}
