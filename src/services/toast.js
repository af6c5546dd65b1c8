import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';

let latestToastId;

/**
 * Shows a message at the top of the screen and reads it to screen readers.
 * @param {{id?: string, title: string, message?: string, tone?: string, icon?: string, onPress?: () => void}} toast
 *   `tone` is a theme colour and `icon` an `Icon` name. `id` identifies it to `hideToast`.
 */
export function showToast({ id, title, message, tone = 'primary', icon = 'info', onPress }) {
  latestToastId = id;
  showMessage({ message: title, description: message, tone, iconName: icon, onPress });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

/** Hides the toast `id`, unless another has replaced it. */
export function hideToast(id) {
  if (id !== latestToastId) return;
  latestToastId = undefined;
  hideMessage();
}

export function showErrorToast(error) {
  showToast({ title: error.message, tone: 'danger', icon: 'error' });
}
