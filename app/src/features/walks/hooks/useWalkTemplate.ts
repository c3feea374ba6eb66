import {
  refuse,
  starterWalk,
  stopsSave,
  tidyItems,
  walkTemplateType,
  type WalkTemplate,
} from '@site-records/domain';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';

// The items' editor marks their problems itself.
const { items: _items, ...fields } = walkTemplateType.fields;

/** A new template begins as a copy of the starter's items. */
export function useWalkTemplate(template?: Seen<WalkTemplate>) {
  const { writer } = useDevice();
  const { back } = useGo();
  const form = useChangesForm(`walk template ${template?.id ?? 'new'}`, {
    fields,
    seen: {
      name: template?.name ?? '',
      items: (template ?? starterWalk()).items,
    },
    seq: template?.seq ?? 0,
    async onSave({ values: { name, items }, seq }) {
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
