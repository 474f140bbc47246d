import { createSelector, createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { backupMerged, progressReset } from '../base/events';
import { CountSchema, IdSchema } from '../base/schemas';
import { taskOf } from '../catalogue/areas';
import { SelectionSchema, isComplete, knownPartOf } from './selection';

export const PresetSchema = v.pipe(
  v.object({ id: v.string(), name: v.string(), ...SelectionSchema.entries }),
  v.check(preset => isComplete(preset)),
);

export const PresetsSchema = v.object({
  /** Lets a launch clear the presets of a reset that was killed halfway. */
  generation: CountSchema,
  /** A damaged preset reads as null, so that it costs only itself. */
  list: v.array(v.fallback(v.nullable(PresetSchema), null)),
  /** What the Custom form last held, by area. */
  lastUsed: v.fallback(v.record(IdSchema, SelectionSchema), {}),
});

/** @typedef {import('./selection').Selection} Selection */
/** @typedef {{id: string, name: string, selection: Selection}} Preset */

/**
 * @typedef {Omit<v.InferOutput<typeof PresetsSchema>, 'list'> & {
 *   list: v.InferOutput<typeof PresetSchema>[],
 * }} Presets
 */

/**
 * @param {number} generation
 * @returns {Presets}
 */
const noPresets = generation => ({ generation, list: [], lastUsed: {} });

/**
 * Before 0.4.0 a melody was kept under its track.
 * @param {[string, import('./selection').StoredSelection]} entry
 * @returns {[string, import('./selection').StoredSelection]}
 */
const underItsArea = ([name, stored]) => [
  name === 'degree' && stored.exercise === 'dictation' ? 'melody' : name,
  stored,
];

const presetsSlice = createSlice({
  name: 'presets',
  initialState: noPresets(0),
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<Preset>} event */
    presetSaved(state, event) {
      const { id, name, selection } = event.payload;
      state.list.push({ id, name, ...selection });
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<{id: string}>} event */
    presetDeleted(state, event) {
      state.list = state.list.filter(({ id }) => id !== event.payload.id);
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<Selection>} event */
    selectionChanged(state, event) {
      state.lastUsed = Object.fromEntries([
        ...Object.entries(state.lastUsed).map(underItsArea),
        [taskOf(event.payload).area, event.payload],
      ]);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(backupMerged, (state, { payload }) => {
        state.list = payload.presets;
      })
      .addCase(progressReset, (_state, { payload }) =>
        noPresets(payload.generation),
      ),
});

/**
 * The presets that this release can play. Any other is kept, and not shown.
 * @param {Presets['list']} list
 */
export const playable = list =>
  list.flatMap(({ id, name, ...stored }) => {
    const selection = knownPartOf(stored);
    return selection && isComplete(selection) ? { id, name, selection } : [];
  });

export const selectPresets = createSelector(
  [(/** @type {{presets: Presets}} */ state) => state.presets.list],
  playable,
);

/**
 * What an area's form last held.
 * @param {Presets} presets
 * @param {import('../catalogue/areas').Area} area
 */
export const lastUsedIn = ({ lastUsed }, area) =>
  Object.fromEntries(Object.entries(lastUsed).map(underItsArea))[area];

export const { presetSaved, presetDeleted, selectionChanged } =
  presetsSlice.actions;
export const presetsReducer = presetsSlice.reducer;
