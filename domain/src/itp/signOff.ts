import { refuse } from '../errors';
import { field, type RuleContext, type ValuesOf } from '../records';
import { firstReceivedField } from '../restores';

/** The fields of anything that is signed, locked and then sealed as a PDF. */
export const signOffFields = {
  locked: field.flag('Locked'),
  signerName: field.text('Signer name').optional(),
  /** The device's time. */
  signedAt: field.instant('Signed').optional(),
  signatureImageId: field.file('Signature', 'signature').optional(),
  signedBy: field.member('Signed by').optional().serverSet(),
  receivedAt: field.instant('Received by server').optional().serverSet(),
  firstReceivedAt: firstReceivedField,
  device: field.text('Device').optional().serverSet(),
  clockSkewMs: field.number('Device clock ahead (ms)').optional().serverSet(),
  pdfId: field.file('PDF', 'pdf').optional().serverSet(),
};

export type SignOff = ValuesOf<typeof signOffFields>;

/** Checks that a signature is whole or absent, and notes who sent it and when it arrived. */
export function witnessSignOff<R extends SignOff>(
  record: R,
  { actor, receipt }: Pick<RuleContext<R>, 'actor' | 'receipt'>,
): R {
  const parts = [record.signerName, record.signedAt, record.signatureImageId];
  if (parts.some(part => (part !== null) !== record.locked)) {
    throw refuse.notReadyToSign(
      'Signing takes locked, signerName, signedAt and signatureImageId together.',
    );
  }
  return record.locked
    ? {
        ...record,
        signedBy: actor.memberId,
        receivedAt: receipt?.at ?? null,
        device: receipt?.device ?? null,
        clockSkewMs: receipt?.clockSkewMs ?? null,
      }
    : record;
}
