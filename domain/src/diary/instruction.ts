import {
  defineRecord,
  field,
  numbered,
  numberFields,
  STAFF,
  type RecordOf,
} from '../records';
import { correctableFields, loggedEvents } from './correctable';

const fields = {
  ...numberFields,
  givenBy: field.text('Given by'),
  text: field.text('Instruction', { long: true }),
  givenAt: field.instant('Time given', { happened: true }),
  photoIds: field.files('Photos', 'photo'),
  inWriting: field.flag('Given in writing').addedLater(),
  /** When a mail server first accepted its confirmation. */
  confirmedAt: field.instant('Confirmed in writing').serverSet().sparse(),
  ...correctableFields,
};

export type SiteInstruction = RecordOf<typeof fields>;

export const instructionName = ({ number }: SiteInstruction) =>
  number ? `Instruction ${number}` : 'Instruction';

/** An instruction received on site, from a client, an engineer or an inspector. */
export const siteInstructionType = defineRecord(fields, {
  table: 'siteInstruction',
  noun: 'instruction',
  title: one => `${instructionName(one)} from ${one.givenBy}`,
  writers: STAFF,
  withdrawable: true,
  indexes: { numbered: ({ number }) => (number ? 'yes' : 'no') },
  issuedNumber: instruction => instruction.number,
  rules: (instruction, context): Promise<SiteInstruction> =>
    numbered(siteInstructionType, instruction, context),
  // Without its number, so that a signed day does not differ once that arrives.
  diary: instruction =>
    loggedEvents(instruction, {
      key: 'given',
      kind: 'instruction',
      at: instruction.givenAt,
      photoIds: instruction.photoIds,
      describe: () => ({
        title: `Instruction from ${instruction.givenBy}`,
        detail: instruction.text,
      }),
    }),
});
