import { ReasonSheet } from '../ReasonSheet';

interface Props {
  /** Such as "delivery", "photo" or "rev B". */
  what: string;
  onWithdraw(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks why something is being withdrawn. */
export function WithdrawSheet({ what, onWithdraw, onClose }: Props) {
  return (
    <ReasonSheet
      title={`Withdraw ${what}`}
      consequence="For something entered by mistake. It is kept under Withdrawn with your reason, and can be put back. Anything already signed stays as it was."
      label="Reason"
      confirmLabel="Withdraw"
      onConfirm={onWithdraw}
      onClose={onClose}
    />
  );
}
