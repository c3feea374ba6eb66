import Undo from 'lucide-react-native/icons/undo-2';
import { IconButton } from '../Button';
import { usePartWithdrawal } from './partWithdrawal';

/** Goes beside a file or a row, within `WithdrawableParts`. It shows only where that one can be withdrawn. */
export function WithdrawPartButton({ id, what }: { id: string; what: string }) {
  const withdraw = usePartWithdrawal()(id, what);
  return withdraw ? (
    <IconButton icon={Undo} label={`Withdraw ${what}`} onPress={withdraw} />
  ) : null;
}
