import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while another app is in front. */
export function useInFront(): boolean {
  const [inFront, setInFront] = useState(true);
  useEffect(() => {
    const changes = AppState.addEventListener('change', state =>
      setInFront(state === 'active'),
    );
    return () => changes.remove();
  }, []);
  return inFront;
}
