import { createContext, useContext } from 'react';

export const CurrentGroupContext = createContext(null);

/** Returns the group whose tabs contain the calling screen. */
export function useCurrentGroup() {
  return useContext(CurrentGroupContext);
}
