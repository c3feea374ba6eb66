import type { OfRecord } from '../../hooks/useRecordState';
import { Folded } from '../Folded';
import { RecordHistory } from './RecordHistory';
import { WithdrawButton } from './Withdrawal';
import { WithdrawnParts } from './WithdrawnParts';

/** A record's history behind a link, once it has any. */
export const FoldedHistory = (props: OfRecord) =>
  !!props.record.edits && (
    <Folded labels={['Show history', 'Hide history']}>
      <RecordHistory {...props} />
    </Folded>
  );

/** For the end of a screen that is not a RecordScreen: the record's history and withdrawals. */
export const RecordFooter = (props: OfRecord) => (
  <>
    <FoldedHistory {...props} />
    <WithdrawnParts {...props} />
    <WithdrawButton {...props} />
  </>
);
