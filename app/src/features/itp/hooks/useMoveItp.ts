import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { moveItp, readMove } from '../application/moveItp';

export function useMoveItp(itpId: string, onMoved: () => void) {
  const device = useDevice();
  const move = useRead(readMove, itpId).data;
  const confirm = useAction(async () => {
    if (move) {
      await moveItp(device, { id: itpId }, move.template);
      onMoved();
    }
  });
  return move && { ...move, confirm };
}
