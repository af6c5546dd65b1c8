import { Asset } from 'expo-asset';
import { Animated, Appearance, BackHandler } from 'react-native';

import { emulateFontScale } from './browserFontScale';
import { useAuthStore } from '../src/stores/authStore';

/** Supplies what react-native-web lacks. */
export function setUpBrowserPreview() {
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove() {} });

  // A browser has no native animation driver, and react-native-web warns when a toast asks for it.
  const { timing } = Animated;
  Animated.timing = (value, config) => timing(value, { ...config, useNativeDriver: false });

  // A page cannot change the browser's appearance.
  Appearance.setColorScheme = () => {};

  const fontScale = localStorage.getItem('fontScale');
  if (fontScale) emulateFontScale(Number(fontScale));

  // The Lottie player would fetch its wasm from a CDN. It is required here, since it needs a DOM.
  const wasmAsset = Asset.fromModule(
    require('@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm'),
  );
  require('@lottiefiles/dotlottie-react').setWasmUrl(wasmAsset.uri);

  // The address bar would otherwise reopen the last screen at the next sign-in.
  useAuthStore.subscribe((state, previousState) => {
    if (previousState.token && !state.token) history.replaceState(null, '', '/');
  });

  // Fields draw their own focus border, as on a phone.
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; }';
  document.head.append(style);
}
