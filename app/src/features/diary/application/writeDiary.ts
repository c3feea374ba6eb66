import {
  deliveryType,
  diaryDayId,
  diaryDayType,
  newId,
  type Delivery,
  type DiaryDay,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';

export const logDelivery = (
  { writer }: Device,
  delivery: Pick<
    Delivery,
    'projectId' | 'supplier' | 'items' | 'docketPhotoId' | 'receivedAt'
  >,
): Promise<string> => writer.create(deliveryType, delivery);

/** A day as the user has it in front of them. `seq` is 0 until something is written on it. */
export type DayInHand = Pick<DiaryDay, 'projectId' | 'date'> & { seq: number };

export const writeOnDay = (
  { writer }: Device,
  { projectId, date, seq }: DayInHand,
  {
    note,
    ...changed
  }: Partial<Pick<DiaryDay, 'weather' | 'workforce'>> & { note?: string },
) =>
  writer.update(
    diaryDayType,
    { id: diaryDayId(projectId, date), seq },
    {
      projectId,
      date,
      ...changed,
      notes: note ? [{ id: newId(), text: note }] : undefined,
    },
  );
