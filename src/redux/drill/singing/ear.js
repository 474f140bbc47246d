import { createListener } from '../../voice/listener';
import { heldPitchIn } from '../../voice/markTake';
import { createTracker } from '../../voice/tracker';

/** @typedef {ReturnType<typeof createEar>} Ear */

/** In frames: about 3 s of the line, and half a second of the room. */
export const TRAIL_FRAMES = 190;
const ROOM_FRAMES = 30;
/** As many silent frames as it takes to part two notes. */
const GAP_FRAMES = 5;

/** Turns the microphone's samples into pitches while the app attends, and drops them otherwise. */
export function createEar() {
  /** @type {((samples: Float32Array) => void) | undefined} */
  let track;
  /** @type {number[]} The latest pitches, for the line. */
  let trail = [];
  /** @type {number[]} What was there before the question. */
  let room = [];
  /** @type {number[]} What was sung in Meet the sounds, without its silences. */
  let humming = [];
  /** @type {Set<(trail: number[]) => void>} */
  const watchers = new Set();

  /** @param {number[]} frames */
  function draw(frames) {
    trail = frames.slice(-TRAIL_FRAMES);
    watchers.forEach(watcher => watcher(trail));
  }

  /** @param {(pitch: number) => void} onFrame */
  function attend(onFrame) {
    const tracker = createTracker(pitch => track === tracker && onFrame(pitch));
    track = tracker;
  }

  /** @param {number} pitch */
  function noteRoom(pitch) {
    room = [...room, pitch].slice(-ROOM_FRAMES);
  }

  return {
    /** @param {Float32Array} samples */
    hear: samples => track?.(samples),

    ignore() {
      track = undefined;
      if (trail.length > 0) {
        draw([]);
      }
    },

    /** Learns what noise there is, between questions. */
    hearRoom: () => attend(noteRoom),

    /** Draws the voice, and marks nothing. */
    hearHumming: () =>
      attend(pitch => {
        noteRoom(pitch);
        if (pitch || humming.slice(-GAP_FRAMES).some(Boolean)) {
          humming = [...humming, pitch].slice(-TRAIL_FRAMES);
        }
        draw([...trail, pitch]);
      }),

    /** The last note held in Meet the sounds, if any, which is then forgotten. */
    takeHummed: () => heldPitchIn(humming.splice(0)) ?? undefined,

    /**
     * @param {import('../../voice/shapes').Aim} aim
     * @param {(take: import('../../voice/shapes').Take) => void} onTake
     */
    hearAnswer(aim, onTake) {
      const listen = createListener(aim, room);
      attend(pitch => {
        draw([...trail, pitch]);
        const take = listen(pitch);
        if (take) {
          track = undefined;
          onTake(take);
        }
      });
    },

    /** @param {(trail: number[]) => void} watcher */
    watch(watcher) {
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
  };
}
