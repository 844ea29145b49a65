import Constants from 'expo-constants';

/** The `version` of app.json, as embedded in this build. */
export const APP_VERSION = Constants.expoConfig?.version ?? '';
