/** The library's own classes for a phone, without the components that its index brings. */
export { default as AudioContext } from 'react-native-audio-api/src/core/AudioContext.ts';
export { default as AudioManager } from 'react-native-audio-api/src/system/AudioManager.ts';
