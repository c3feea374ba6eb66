import {
  countersignatureFields,
  type Bag,
  type Fields,
} from '@site-records/domain';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useSetting } from '../../../hooks/useSetting';
import type { Countersigner } from '../application/runItp';
import { useItp } from './useItp';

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
  const projectId = useItp(itpId).run?.itp.projectId;
  const [last, setLast] = useSetting<Omit<Countersigner, 'party'>>(
    `countersigner ${projectId} ${party}`,
  );
  const form = useDraftForm(`${more.kind} ${itpId} ${stageId} ${party}`, {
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
