import { useEffect, useState } from 'react';

import { DOUBLE_TAP_WINDOW_MS } from '../config/timing';

/**
 * Returns false for `DOUBLE_TAP_WINDOW_MS` after the mount and after each change of `key`. A tap
 * in that window was aimed at what the screen showed before.
 */
export function useIsSettled(key) {
  const [settledKey, setSettledKey] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), DOUBLE_TAP_WINDOW_MS);
    return () => {
      clearTimeout(timer);
      setSettledKey(null);
    };
  }, [key]);

  return settledKey === key;
}
