import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

/**
 * Shows a message at the top of the screen and reads it to screen readers.
 * @param {{title: string, message?: string, tone?: string, icon?: string, onPress?: () => void}} toast
 *   `tone` is a theme colour and `icon` an `Icon` name.
 */
export function showToast({ title, message, tone = 'primary', icon = 'info', onPress }) {
  showMessage({ message: title, description: message, tone, iconName: icon, onPress });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

export function showErrorToast(error) {
  showToast({ title: error.message, tone: 'danger', icon: 'error' });
}
