// A phone is the only page of its own browser context.
import { APP_URL, SCREENSHOT_FONT_SCALE } from './environment';

const AUTH_STORAGE_KEY = 'chalkup.auth';
// An iPhone SE has a status bar only; taller iPhones have a cut-out and a home indicator.
const SMALL_PHONE_MAX_HEIGHT = 667;
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };
const TALL_PHONE_INSETS = { top: 47, bottom: 34 };

const devToolsSessionByPhone = new WeakMap();

/** Returns the browser storage of an app in which `player` is signed in. */
export function createStorageState({ token, id }) {
  const value = JSON.stringify({ state: { token, profileId: id }, version: 1 });
  return {
    cookies: [],
    origins: [{ origin: APP_URL, localStorage: [{ name: AUTH_STORAGE_KEY, value }] }],
  };
}

export async function emulatePhone(phone) {
  await phone.addInitScript(closeSocketsWhenOffline);
  await phone.addInitScript(registerSystemFont);
  if (SCREENSHOT_FONT_SCALE) await phone.addInitScript(storeFontScale, SCREENSHOT_FONT_SCALE);

  const isSmall = phone.viewportSize().height <= SMALL_PHONE_MAX_HEIGHT;
  const devToolsSession = await phone.context().newCDPSession(phone);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isSmall ? SMALL_PHONE_INSETS : TALL_PHONE_INSETS,
  });
  devToolsSessionByPhone.set(phone, devToolsSession);
}

/** Cuts off HTTP and WebSockets. The app's own files still load, so `reload()` is a cold start. */
export async function goOffline(phone) {
  // Chromium treats a page that a route fulfilled as public, and would block its calls to the API.
  await phone.context().grantPermissions(['local-network-access']);
  await phone.route(`${APP_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await setOffline(phone, true);
}

export async function goOnline(phone) {
  await setOffline(phone, false);
}

async function setOffline(phone, isOffline) {
  await phone.context().setOffline(isOffline);
  // Without this, a reload resets `navigator.onLine` to true while requests still fail.
  await devToolsSessionByPhone.get(phone).send('Network.overrideNetworkState', {
    offline: isOffline,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: -1,
  });
}

// Runs in the page. Chromium's offline mode leaves established sockets open.
function closeSocketsWhenOffline() {
  window.WebSocket = class extends window.WebSocket {
    constructor(...socketArguments) {
      super(...socketArguments);
      window.addEventListener('offline', () => this.close(), { once: true });
    }
  };
}

// Runs in the page. `dev/browserPreview.js` reads the value at start-up.
function storeFontScale(fontScale) {
  if (location.protocol === 'http:') localStorage.setItem('fontScale', fontScale);
}

// Runs in the page. Inter, where it is installed, stands in for the phones' system fonts under the
// first family name of react-native-web's font stack.
function registerSystemFont() {
  const styleByWeight = {
    400: 'Regular',
    500: 'Medium',
    600: 'SemiBold',
    700: 'Bold',
    800: 'ExtraBold',
  };
  for (const [weight, style] of Object.entries(styleByWeight)) {
    document.fonts.add(new FontFace('-apple-system', `local("Inter-${style}")`, { weight }));
  }
}
