import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { CountSchema, isCount } from '../counts';
import { SelectionSchema, isPlayable } from '../drill/custom';
import { progressReset } from '../events';

const PresetSchema = v.pipe(
  v.object({ id: v.string(), name: v.string(), ...SelectionSchema.entries }),
  v.check(preset => isCount(preset.rounds) && isPlayable(preset)),
);

export const PresetsSchema = v.object({
  /** Lets a launch clear the presets of a reset that was killed halfway. */
  generation: CountSchema,
  /** A damaged preset reads as null, so that it costs only itself. */
  list: v.array(v.fallback(v.nullable(PresetSchema), null)),
});

/** @typedef {v.InferOutput<typeof PresetSchema>} Preset */

/**
 * @param {number} generation
 * @returns {{generation: number, list: Preset[]}}
 */
const noPresets = generation => ({ generation, list: [] });

const presetsSlice = createSlice({
  name: 'presets',
  initialState: noPresets(0),
  reducers: {
    /** @param {import('@reduxjs/toolkit').PayloadAction<Preset>} event */
    presetSaved(state, event) {
      state.list.push(event.payload);
    },
    /** @param {import('@reduxjs/toolkit').PayloadAction<{id: string}>} event */
    presetDeleted(state, event) {
      state.list = state.list.filter(({ id }) => id !== event.payload.id);
    },
  },
  extraReducers: builder =>
    builder.addCase(progressReset, (_state, { payload }) =>
      noPresets(payload.generation),
    ),
});

export const { presetSaved, presetDeleted } = presetsSlice.actions;
export const presetsReducer = presetsSlice.reducer;
