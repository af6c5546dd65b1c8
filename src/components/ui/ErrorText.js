import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

/** An inline error. The `alert` role alone announces nothing on iOS and Android. */
export function ErrorText({ message, align }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="captionStrong" color="danger" align={align}>
      {message}
    </AppText>
  );
}
