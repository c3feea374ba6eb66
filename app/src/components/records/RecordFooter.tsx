import { useState } from 'react';
import type { OfRecord } from '../../hooks/useRecordState';
import { Button } from '../Button';
import { RecordHistory } from './RecordHistory';
import { WithdrawButton } from './Withdrawal';
import { WithdrawnParts } from './WithdrawnParts';

/** For the end of a screen that is not a RecordScreen: the record's history, folded away, and its withdrawals. */
export function RecordFooter(props: OfRecord) {
  const [open, setOpen] = useState(false);
  return (
    <>
      {!!props.record.edits && (
        <Button
          kind="link"
          label={open ? 'Hide history' : 'Show history'}
          onPress={() => setOpen(!open)}
        />
      )}
      {open && <RecordHistory {...props} />}
      <WithdrawnParts {...props} />
      <WithdrawButton {...props} />
    </>
  );
}
