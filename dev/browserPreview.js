import { BackHandler } from 'react-native';

/** Supplies what react-native-web lacks. */
export function setUpBrowserPreview() {
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove() {} });

  // Fields draw their own focus border, as on a phone.
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}
