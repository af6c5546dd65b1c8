import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `callback` when the enclosing screen, if there is one, loses the navigation focus. */
export function useOnBlur(callback) {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(callback);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
}
