import { renderClick } from './synthesis/click';
import { renderNote } from './synthesis/renderNote';

/** 16 MB of 32-bit samples. */
const MAX_SAMPLES = 4_000_000;

/**
 * Rendered notes of any timbre. The least recently used make room for new ones.
 * @template {{length: number}} Clip
 * @param {(samples: Float32Array) => Clip} createClip
 */
export function createClipCache(createClip) {
  /** @type {Map<string, Clip>} */
  const clips = new Map();
  let cachedSamples = 0;

  /**
   * @param {import('./synthesis/renderNote').Timbre | 'click'} timbre
   * @param {{midi: number, seconds: number}} note
   */
  return function clipFor(timbre, { midi, seconds }) {
    const key = `${timbre}/${midi}/${seconds}`;
    const cached = clips.get(key);
    if (cached) {
      // A map keeps the order of insertion.
      clips.delete(key);
      clips.set(key, cached);
      return cached;
    }
    const clip = createClip(
      timbre === 'click'
        ? renderClick(midi)
        : renderNote(timbre, midi, seconds),
    );
    clips.set(key, clip);
    cachedSamples += clip.length;
    for (const [oldKey, old] of clips) {
      if (cachedSamples <= MAX_SAMPLES) {
        break;
      }
      clips.delete(oldKey);
      cachedSamples -= old.length;
    }
    return clip;
  };
}
