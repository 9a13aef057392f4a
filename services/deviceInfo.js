import Constants from 'expo-constants';
import { modelName } from 'expo-device';

/** `modelName` is null when the platform does not report one. */
export const deviceInfo = { modelName, appVersion: Constants.expoConfig?.version };
