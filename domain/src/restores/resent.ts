export interface EarlierChange {
  id: string;
  /** Its member. */
  by: string;
}

/** What the server notes of a change as it takes it. The device keeps it, and gives it back after a restore. */
export interface ChangeReceipt {
  seq: number;
  /** The server's time. */
  at: string;
  /** The device that sent it. A copy of that phone may be the one to resend it. */
  device?: string;
  /** The seqs of the values that it met and had seen, and so may replace with no conflict. */
  seen?: number[];
  /** The last change before it on each record that it wrote. */
  after?: EarlierChange[];
  /** It met a signature. */
  afterSigning?: boolean;
  /** What its record type's `issuedNumber` gave. */
  number?: number;
  /** Missing where a device made the receipt itself, for work that release 0.1.0 took. */
  mac?: string;
  /** In those only: the time of the step that came before it in its defect's history. */
  afterStep?: string;
}

/** Marks a change that was made before a restore. */
export interface Resent {
  /** The epoch that its `baseSeq` counts in. */
  epoch: string;
  /** Missing if the lost server never answered it. */
  receipt?: ChangeReceipt;
  /** When the lost server received the signature that took this change in, with no conflict. */
  ledTo?: string;
}
