import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';

/** Shares the whole lot as a ZIP. The server makes it, so this device's work is sent first. */
export function useShareItp(itpId: string) {
  const { files, sync } = useDevice();
  return useAction(async () => {
    await sync.syncNow();
    await files.shareFromServer(`/itps/${itpId}/bundle`);
  });
}
