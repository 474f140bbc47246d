import { createBilling } from '../entitlement/billing';
import { iap } from '../entitlement/iap';
import { createMicrophone } from '../microphone/microphone';
import { createStorage } from '../persistence/storage';
import { createAudio } from '../playback/audio';

/** @returns {import('./store').Device} */
export function createDevice() {
  const audio = createAudio();
  return {
    audio,
    microphone: createMicrophone(audio),
    billing: createBilling(iap),
    storage: createStorage(),
    clock: Date,
    random: Math.random,
  };
}
