import { createContext, useContext } from 'react';

/** Gives the action that asks to withdraw a file or row, if it is one that can be. `what` names it in the question. */
export type PartWithdrawal = (
  id: string,
  what: string,
) => (() => void) | undefined;

export const PartWithdrawalContext = createContext<PartWithdrawal>(
  () => undefined,
);

/** For anything drawn within `WithdrawableParts`. */
export const usePartWithdrawal = () => useContext(PartWithdrawalContext);
