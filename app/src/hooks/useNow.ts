import { useEffect, useState } from 'react';
import { useDevice } from './useDevice';

const TICK_MS = 20_000;

/** The device's time as an instant, kept fresh enough for clocks and for "today" to turn over. */
export function useNow(): string {
  const { platform } = useDevice();
  const [now, setNow] = useState(() => platform.now().toISOString());
  useEffect(() => {
    const tick = setInterval(
      () => setNow(platform.now().toISOString()),
      TICK_MS,
    );
    return () => clearInterval(tick);
  }, [platform]);
  return now;
}
