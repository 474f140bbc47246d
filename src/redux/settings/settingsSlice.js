import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { backupMerged } from '../base/events';
import { TIMBRES } from '../playback/synthesis/renderNote';
import { within } from '../base/schemas';

/** The MIDI notes from which each range draws its roots. */
export const ROOT_RANGES = {
  low: { min: 43, max: 57 },
  mid: { min: 48, max: 64 },
  high: { min: 57, max: 69 },
};

export const RANGES = /** @type {(keyof typeof ROOT_RANGES)[]} */ (
  Object.keys(ROOT_RANGES)
);

/** The MIDI note that each voice's singing centres on: F♯4 and D3. */
export const VOICE_CENTRES = { high: 66, low: 50 };

export const VOICES = /** @type {(keyof typeof VOICE_CENTRES)[]} */ (
  Object.keys(VOICE_CENTRES)
);

export const TIMBRE_CHOICES = [...TIMBRES, /** @type {const} */ ('mixed')];

/** How things are named, the default first. */
export const NAMINGS = /** @type {const} */ ({
  noteNames: ['letters', 'german', 'solfege'],
  minorStart: ['do', 'la'],
  inversions: ['figures', 'letters'],
});

/** What a result and a sound's page show notes on. */
export const NOTE_VIEWS = /** @type {const} */ (['keys', 'staff']);

export const LIMITS = {
  tempoBpm: { min: 60, max: 160, step: 5 },
  volume: { min: 0, max: 1, step: 0.05 },
  dailyGoal: { min: 5, max: 200, step: 5 },
};

export const SettingsSchema = v.object({
  timbre: v.picklist(TIMBRE_CHOICES),
  tempoBpm: v.pipe(within(LIMITS.tempoBpm), v.integer()),
  volume: within(LIMITS.volume),
  dailyGoal: v.pipe(within(LIMITS.dailyGoal), v.integer()),
  range: v.picklist(RANGES),
  movesOn: v.optional(v.boolean(), false),
  playsCorrection: v.optional(v.boolean(), true),
  noteNames: v.optional(v.picklist(NAMINGS.noteNames), 'letters'),
  minorStart: v.optional(v.picklist(NAMINGS.minorStart), 'do'),
  inversions: v.optional(v.picklist(NAMINGS.inversions), 'figures'),
  noteView: v.optional(v.picklist(NOTE_VIEWS), 'keys'),
  /** null until the learner first sings. */
  voice: v.optional(v.nullable(v.picklist(VOICES)), null),
});

/** @typedef {v.InferOutput<typeof SettingsSchema>} Settings */

/** @type {Settings} */
export const DEFAULT_SETTINGS = {
  timbre: 'piano',
  tempoBpm: 100,
  volume: 0.8,
  dailyGoal: 20,
  range: 'mid',
  movesOn: false,
  playsCorrection: true,
  noteNames: 'letters',
  minorStart: 'do',
  inversions: 'figures',
  noteView: 'keys',
  voice: null,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<Partial<Settings>>} event */
    settingsChanged(state, event) {
      Object.assign(state, event.payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(backupMerged, (state, { payload }) => {
      Object.assign(state, payload.settings);
    }),
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
