import { useEffect, useState } from 'react';

import { SPINNER_DELAY_MS } from '../config/timing';

/** Returns true once `isPending` has stayed true for `SPINNER_DELAY_MS`. */
export function useIsSlow(isPending) {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);

  return isSlow;
}
