import { defineRecord, field, STAFF, type RecordOf } from '../records';
import { correctableFields, loggedEvents } from './correctable';

const fields = {
  supplier: field.text('Supplier'),
  items: field.note('Items'),
  docketPhotoId: field.file('Docket photo', 'photo').optional(),
  /** When the goods arrived on site. */
  receivedAt: field.instant('Time received', { happened: true }),
  /** Set where it is a row of a stage's table. It is changed only there, and may name no supplier. */
  sourceItpId: field.ref('ITP', 'itp').serverSet().sparse(),
  sourceStageId: field.key('ITP stage').serverSet().sparse(),
  ...correctableFields,
};

export type Delivery = RecordOf<typeof fields>;

export const deliveryType = defineRecord(fields, {
  table: 'delivery',
  noun: 'delivery',
  title: delivery => delivery.supplier || delivery.items,
  writers: STAFF,
  allows: (_actor, before) => !before?.sourceItpId,
  withdrawable: true,
  diary: delivery =>
    loggedEvents(delivery, {
      key: 'received',
      kind: 'delivery',
      at: delivery.receivedAt,
      photoIds: delivery.docketPhotoId ? [delivery.docketPhotoId] : [],
      describe: () => ({
        title: ['Delivery', delivery.supplier].filter(Boolean).join(': '),
        detail: delivery.items,
      }),
    }),
});
