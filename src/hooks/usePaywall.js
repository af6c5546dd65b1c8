import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Opens the Subscription screen whenever any mutation is refused by a plan limit. */
export function usePaywall() {
  const navigation = useNavigation();
  const mutationCache = useQueryClient().getMutationCache();

  useEffect(
    () =>
      mutationCache.subscribe(({ action }) => {
        if (action?.type === 'error' && action.error.isSubscriptionRequired) {
          Keyboard.dismiss();
          navigation.navigate('Subscription', { reason: action.error.reason });
        }
      }),
    [mutationCache, navigation],
  );
}
