import { createContext, useContext } from 'react';

/** For a photo on a saved record that can still change: the action that puts its marked-up copy beside it. */
export type AddBeside = (
  id: string,
) => ((copyId: string) => Promise<void>) | undefined;

export const AddBesideContext = createContext<AddBeside>(() => undefined);

/** For anything drawn within `WithdrawableParts`. */
export const useAddBeside = () => useContext(AddBesideContext);
