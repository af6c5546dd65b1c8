import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isEnabled`, the Back button, Android's back and the iOS swipe call `onBack` with their
 * navigation action instead of leaving the screen.
 */
export function useBackInterception(isEnabled, onBack) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack(action);
    else navigation.dispatch(action);
  });
}
