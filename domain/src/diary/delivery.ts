import { defineRecord, field, STAFF } from '../records';
import { correctableFields, loggedEvents } from './correctable';

const fields = {
  supplier: field.text('Supplier'),
  items: field.note('Items'),
  docketPhotoId: field.file('Docket photo', 'photo').optional(),
  /** When the goods arrived on site. */
  receivedAt: field.instant('Time received', { happened: true }),
  ...correctableFields,
};

export const deliveryType = defineRecord(fields, {
  table: 'delivery',
  noun: 'delivery',
  title: delivery => delivery.supplier,
  writers: STAFF,
  withdrawable: true,
  diary: delivery =>
    loggedEvents(delivery, {
      key: 'received',
      kind: 'delivery',
      at: delivery.receivedAt,
      photoIds: delivery.docketPhotoId ? [delivery.docketPhotoId] : [],
      describe: () => ({
        title: `Delivery: ${delivery.supplier}`,
        detail: delivery.items,
      }),
    }),
});
