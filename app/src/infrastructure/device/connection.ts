import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Its own reachability check would call a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(onChange: () => void): () => void {
  const stopNetwork = NetInfo.addEventListener(() => onChange());
  const foreground = AppState.addEventListener('change', () => onChange());
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
