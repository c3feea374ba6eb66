import { derivedId, field, type InputsOf, type RecordOf } from '../records';
import { resultsField } from './results';
import { MOST_SUBMISSIONS } from './submissions';

export const checkFields = {
  projectId: field.project().serverSet(),
  itpId: field.ref('ITP', 'itp').fixed(),
  stageId: field.key('Stage').fixed(),
  memberId: field.member('Subcontractor').fixed(),
  /** Such as "Membrane · Unit 3". */
  title: field.text('Stage and lot').serverSet(),
  /** A change says which version its author saw. It is not kept. */
  templateVersion: field
    .count('Template version')
    .optional()
    .mergedBy<number>(() => null)
    .secret(),
  results: resultsField,
  submissions: field.log(
    'Submissions',
    {
      signerName: field.text('Name'),
      signatureImageId: field.file('Signature', 'signature'),
      /** The `resultsFingerprint` of what they were shown. */
      covers: field.key('Results fingerprint').optional(),
    },
    MOST_SUBMISSIONS,
  ),
  returns: field.log(
    'Returns',
    {
      submissionId: field.key('Submission'),
      reason: field.text('Reason', { long: true }),
    },
    MOST_SUBMISSIONS,
  ),
  /** It stays as it is when the stage is signed. */
  status: field
    .choice('Status', {
      open: 'Being checked',
      submitted: 'Submitted',
      returned: 'Returned',
    })
    .orElse(() => 'open')
    .serverSet(),
  verifierId: field.member('Submitted to').optional().serverSet(),
};

export type StageCheck = RecordOf<typeof checkFields>;

export type StageCheckPatch = InputsOf<typeof checkFields>;

export const stageCheckId = (
  itpId: string,
  stageId: string,
  memberId: string,
) => derivedId(itpId, `check of ${stageId} by ${memberId}`);
