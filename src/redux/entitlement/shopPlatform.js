import { Platform } from 'react-native';

/** Whose app store the app talks to. */
export const shopPlatform = Platform.OS;
