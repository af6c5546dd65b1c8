import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';

import { linking } from './linking';

/**
 * Returns the `linking` prop for a navigation container that mounts when `isEnabled` turns true.
 * It opens, once, the last link that arrived before then, or else the one that launched the app.
 */
export function useLinking(isEnabled) {
  const getPendingUrlRef = useRef(() => Linking.getInitialURL());

  useEffect(() => {
    if (isEnabled) return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      getPendingUrlRef.current = () => url;
    });
    return () => subscription.remove();
  }, [isEnabled]);

  function takePendingUrl() {
    const url = getPendingUrlRef.current();
    getPendingUrlRef.current = () => null;
    return url;
  }

  return isEnabled ? { ...linking, getInitialURL: takePendingUrl } : undefined;
}
