import { reasonField } from '@site-records/domain';
import { useFieldsForm } from '../../hooks/useFieldsForm';
import { Button } from '../Button';
import { bound } from '../fields/FormField';
import { TextField } from '../fields/TextField';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Words } from '../Words';

const FIELDS = { reason: reasonField };

interface Props {
  /** Such as "delivery", "photo" or "rev B". */
  what: string;
  onWithdraw(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks why something is being withdrawn. */
export function WithdrawSheet({ what, onWithdraw, onClose }: Props) {
  const form = useFieldsForm({
    fields: FIELDS,
    initial: { reason: '' },
    onSubmit: ({ reason }) => onWithdraw(reason).then(onClose),
  });
  return (
    <Sheet
      title={`Withdraw ${what}`}
      onClose={onClose}
      bar={
        <Button
          kind="danger"
          label="Withdraw"
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Words>
        For something entered by mistake. It is kept under Withdrawn with your
        reason, and can be put back. Anything already signed stays as it was.
      </Words>
      <TextField multiline label="Reason" {...bound<string>(form, 'reason')} />
      {!!form.failure && <Notice tone="fail" text={form.failure} />}
    </Sheet>
  );
}
