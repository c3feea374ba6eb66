import { defineRecord, field, STAFF } from '../records';
import { correctableFields, loggedEvents } from './correctable';

const fields = {
  givenBy: field.text('Given by'),
  text: field.text('Instruction', { long: true }),
  givenAt: field.instant('Time given', { happened: true }),
  photoIds: field.files('Photos', 'photo'),
  ...correctableFields,
};

/** An instruction received on site, from a client, an engineer or an inspector. */
export const siteInstructionType = defineRecord(fields, {
  table: 'siteInstruction',
  noun: 'instruction',
  title: instruction => `Instruction from ${instruction.givenBy}`,
  writers: STAFF,
  withdrawable: true,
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
