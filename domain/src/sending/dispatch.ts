import { refuse } from '../errors';
import {
  defineRecord,
  field,
  notInDiary,
  STAFF,
  type RecordOf,
} from '../records';
import { addressFields } from './recipient';

const fields = {
  projectId: field.project(),
  signoffId: field.ref('Sign-off', 'diarySignoff').optional().fixed(),
  letterId: field.ref('Letter', 'letter').optional().fixed(),
  name: addressFields.name.fixed(),
  email: addressFields.email.fixed(),
  /** Once it is posted, its `mail` record says how that went. */
  state: field
    .choice('State', {
      waiting: 'Waiting for its seal',
      posted: 'Posted',
      refused: 'Refused',
      stopped: 'Not sent',
      empty: 'Nothing to send',
    })
    .orElse(() => 'waiting')
    .serverSet(),
  reason: field.note('Why not').serverSet(),
  /** Exactly what went. */
  sealIds: field.list(field.ref('Seals', 'seal'), { max: 10_000 }).serverSet(),
  /** Set where the PDFs were too large to attach. */
  linkToken: field.key('Link').optional().serverSet().secret(),
  postedAt: field.instant('Posted').optional().serverSet(),
};

/** An order to mail one signed thing to one person, once it is sealed. */
export type Dispatch = RecordOf<typeof fields>;

/** How long the link to PDFs that were too large to attach works. */
export const PDF_LINK_DAYS = 90;

export const stoppedByRestore = (dispatch: Dispatch): Dispatch => ({
  ...dispatch,
  state: 'stopped',
  reason:
    'The server was restored from a backup, and no longer knows whether this went. Send it again if it did not arrive.',
});

export const dispatchType = defineRecord(fields, {
  table: 'dispatch',
  noun: 'dispatch',
  title: ({ name }) => `Sent to ${name}`,
  writers: STAFF,
  indexes: {
    aboutId: ({ signoffId, letterId }) => signoffId ?? letterId,
    state: dispatch => dispatch.state,
    linkToken: dispatch => dispatch.linkToken,
  },
  partOf: ({ signoffId, letterId }) => signoffId ?? letterId ?? '',
  rules(dispatch, { before, receipt }): Dispatch {
    if (!dispatch.signoffId === !dispatch.letterId) {
      throw refuse.invalid('A dispatch takes either signoffId or letterId.');
    }
    // Mailing all that devices resend would give the client up to a month of repeats.
    return !before && receipt?.first ? stoppedByRestore(dispatch) : dispatch;
  },
  diary: notInDiary,
});
