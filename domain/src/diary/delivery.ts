import { defineRecord, field, STAFF, type RecordOf } from '../records';

const fields = {
  projectId: field.project(),
  supplier: field.text('Supplier'),
  items: field.note('Items'),
  docketPhotoId: field.file('Docket photo', 'photo').optional(),
  /** When the goods arrived on site. */
  receivedAt: field.instant('Time received'),
};

export type Delivery = RecordOf<typeof fields>;

export const deliveryType = defineRecord(fields, {
  table: 'delivery',
  noun: 'delivery',
  title: delivery => delivery.supplier,
  writers: STAFF,
  diary: delivery => [
    {
      key: 'received',
      kind: 'delivery',
      at: delivery.receivedAt,
      by: delivery.createdBy,
      enteredAt: delivery.createdAt,
      photoIds: delivery.docketPhotoId ? [delivery.docketPhotoId] : [],
      describe: () => ({
        title: `Delivery: ${delivery.supplier}`,
        detail: delivery.items,
      }),
    },
  ],
});
