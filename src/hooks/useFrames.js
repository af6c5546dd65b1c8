import { useEffect, useEffectEvent } from 'react';

import { subscribeToFrames } from '../api/profileSocket';

/** Calls `handler` with the data of each `frameType` frame on the profile socket. */
export function useFrames(frameType, handler) {
  const handleFrame = useEffectEvent(handler);
  useEffect(() => subscribeToFrames(frameType, (data) => handleFrame(data)), [frameType]);
}
