import { useDevice } from '../../../hooks/useDevice';
import { useGo } from '../../../navigation/useGo';
import { isOnThisComputer, shortAddress } from '../application/serverAddress';

export function useConnectPhone() {
  const { serverUrl } = useDevice().account;
  return {
    serverUrl,
    address: shortAddress(serverUrl),
    outOfReach: isOnThisComputer(serverUrl),
    back: useGo().back,
  };
}
