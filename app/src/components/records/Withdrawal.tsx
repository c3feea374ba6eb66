import {
  capitalised,
  dotted,
  indexKeys,
  withdrawalOf,
} from '@site-records/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { tell } from '../../hooks/useAction';
import { useByline } from '../../hooks/useByline';
import { useRecordState, type OfRecord } from '../../hooks/useRecordState';
import { Button, IconButton } from '../Button';
import { Notice } from '../Notice';
import { WithdrawSheet } from './WithdrawSheet';

/** The notice may be pinned, so a longer reason is read in the history. */
const shortened = (reason: string) => reason.replace(/^(.{160}).+$/su, '$1…');

/** Says that a record is withdrawn, why and by whom, and offers to put it back. For any other it shows nothing. */
export function WithdrawnNotice(props: OfRecord) {
  const { type, record } = props;
  const { mayWrite, putBack } = useRecordState(props);
  const byline = useByline(indexKeys(type, record).projectId);
  const last = withdrawalOf(record);
  return record.withdrawn ? (
    <Notice
      testID="withdrawn"
      tone="hold"
      icon={Undo}
      text={dotted(
        'Withdrawn',
        shortened(record.withdrawnReason ?? ''),
        last && byline(last.by, last.at),
      )}
    >
      {mayWrite && (
        <Button
          kind="link"
          label="Put back"
          busy={putBack.busy}
          onPress={putBack.run}
        />
      )}
    </Notice>
  ) : null;
}

/** Offers to withdraw a record, where its type and state allow that. With `named` it is an icon, to go beside that record's row. */
export function WithdrawButton({
  named,
  ...props
}: OfRecord & { named?: string }) {
  const { noun, withdrawable } = props.type;
  const { mayChange, withdraw } = useRecordState(props);
  const [asking, setAsking] = useState(false);
  const what = named ?? `this ${noun}`;
  const button = { label: `Withdraw ${what}`, onPress: () => setAsking(true) };
  return (
    <>
      {withdrawable &&
        mayChange &&
        (named ? (
          <IconButton icon={Undo} {...button} />
        ) : (
          <Button kind="link" {...button} />
        ))}
      {asking && (
        <WithdrawSheet
          what={what}
          onWithdraw={reason =>
            withdraw(reason).then(() => tell(`${capitalised(noun)} withdrawn`))
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
