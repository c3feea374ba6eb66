import {
  refuse,
  starterWalk,
  stopsSave,
  tidyItems,
  walkTemplateType,
  type WalkTemplate,
} from '@site-records/domain';
import { useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';

// The items' editor marks their problems itself.
const { items: _items, ...fields } = walkTemplateType.fields;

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
    fields,
    initial,
    async onSubmit({ seq, name, items }) {
      if (items.some(item => stopsSave(item, items))) {
        throw refuse.invalid('Check the marked items.');
      }
      const wording = { name, items: tidyItems(items) };
      await (template
        ? writer.update(walkTemplateType, { id: template.id, seq }, wording)
        : writer.create(walkTemplateType, wording));
      back();
    },
  });
  return { form, back };
}
