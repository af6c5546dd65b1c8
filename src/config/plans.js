export const PLAN_NAMES = { free: 'Free', player: 'Player', club: 'Club' };

/** How a sentence names each store that the server reports. */
export const STORE_NAMES = { app_store: 'the App Store', google_play: 'Google Play' };
