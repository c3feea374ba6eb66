import {
  starterWalk,
  walkTemplateType,
  type WalkTemplate,
} from '@site-records/domain';
import { useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';

/** A new template begins as a copy of the starter's items. */
export function useWalkTemplate(template?: Seen<WalkTemplate>) {
  const { writer } = useDevice();
  const { back } = useGo();
  const [initial] = useState(() => ({
    name: template?.name ?? '',
    items: (template ?? starterWalk()).items,
    seq: template?.seq ?? 0,
  }));
  const form = useDraftForm(`walk template ${template?.id ?? 'new'}`, {
    fields: walkTemplateType.fields,
    initial,
    async onSubmit({ seq, ...wording }) {
      await (template
        ? writer.update(walkTemplateType, { id: template.id, seq }, wording)
        : writer.create(walkTemplateType, wording));
      back();
    },
  });
  return { form, back };
}
