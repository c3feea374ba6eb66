import {
  delayType,
  deliveryType,
  siteInstructionType,
  sitePhotoType,
  type Bag,
  type Correctable,
  type RecordType,
} from '@site-records/domain';

/** Something that is logged in the diary with one form. */
export interface Loggable {
  type: RecordType<Correctable>;
  /** "Delivery" */
  name: string;
  /** "Log delivery" */
  action: string;
  save: string;
  /** The form's fields in order, for something that happened `at` that time. */
  blank(at: string): Bag;
}

const MINUTE_MS = 60_000;

/** On the minute, so that a delay's hours are those of the times that the form shows. */
const minutesAfter = (at: string, minutes: number) =>
  new Date(
    (Math.floor(Date.parse(at) / MINUTE_MS) + minutes) * MINUTE_MS,
  ).toISOString();

export const LOGGABLES = {
  delivery: {
    type: deliveryType,
    name: 'Delivery',
    action: 'Log delivery',
    save: 'Save delivery',
    blank: at => ({
      supplier: '',
      items: '',
      docketPhotoId: null,
      receivedAt: at,
    }),
  },
  delay: {
    type: delayType,
    name: 'Delay',
    action: 'Log delay',
    save: 'Save delay',
    blank: at => ({
      cause: null,
      from: minutesAfter(at, 0),
      to: minutesAfter(at, 60),
      workAffected: '',
      photoIds: [],
    }),
  },
  sitePhoto: {
    type: sitePhotoType,
    name: 'Photos',
    action: 'Add photos',
    save: 'Save photos',
    blank: at => ({
      photoIds: [],
      caption: '',
      location: '',
      locationId: null,
      takenAt: at,
    }),
  },
  siteInstruction: {
    type: siteInstructionType,
    name: 'Instruction',
    action: 'Log instruction',
    save: 'Save instruction',
    blank: at => ({
      givenBy: '',
      text: '',
      givenAt: at,
      photoIds: [],
      inWriting: false,
    }),
  },
} satisfies Record<string, Loggable>;

export type LoggedTable = keyof typeof LOGGABLES;

export const loggableOf = (table: string): Loggable | undefined =>
  Object.values<Loggable>(LOGGABLES).find(({ type }) => type.table === table);
