// Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it bundles the app.

/** Where a person without the app gets it. Invite messages omit it when it is not set. */
export const DOWNLOAD_URL = process.env.EXPO_PUBLIC_DOWNLOAD_URL;

/** `{label, url}` for each legal document whose address is set. */
export const LEGAL_LINKS = [
  { label: 'Terms of use', url: process.env.EXPO_PUBLIC_TERMS_URL },
  { label: 'Privacy policy', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
].filter(({ url }) => url);

/** The OAuth client ids of Google sign-in. Android needs only the web one; iOS needs both. */
export const GOOGLE_CLIENT_IDS = {
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};

/** Crash reports are off when it is not set. */
export const SENTRY_DSN = process.env.EXPO_PUBLIC_SENTRY_DSN;
