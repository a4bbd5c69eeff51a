/** The Expo CLI's environment: it serves the preview's pages and contacts no outside host. */
export const METRO_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the download of the DevTools desktop shell.
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_PUBLIC_FOLDER: 'dev/preview/public',
};
