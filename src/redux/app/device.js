import { createBilling } from '../entitlement/billing';
import { iap } from '../entitlement/iap';
import { createStorage } from '../persistence/storage';
import { createAudio } from '../playback/audio';

/** @returns {import('./store').Device} */
export const createDevice = () => ({
  audio: createAudio(),
  billing: createBilling(iap),
  storage: createStorage(),
  clock: Date,
  random: Math.random,
});
