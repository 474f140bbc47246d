import { createStorage } from './persistence/storage';
import { createAudio } from './playback/audio';

/** @returns {import('./store').Device} */
export const createDevice = () => ({
  audio: createAudio(),
  storage: createStorage(),
  clock: Date,
  random: Math.random,
});
