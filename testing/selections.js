import fc from 'fast-check';
import { TASKS, modesOfTask, taskOf } from '../src/redux/catalogue/areas';
import { menuOf, offeredSounds, optionsOf } from '../src/redux/presets/options';

/** Every track under every mix of the options that Custom gives it. */
export const SETTINGS = TASKS.flatMap(({ track, exercise }) =>
  menuOf({ track, exercise })
    .filter(([name]) => name !== 'exercise')
    .reduce(
      (settings, [name, values]) =>
        settings.flatMap(setting =>
          values.map(value => ({ ...setting, [name]: value })),
        ),
      [{ track, ...optionsOf({ track, exercise }) }],
    ),
);

/** Whatever can be ticked on a track. Few sounds come often, since they strain a line most. */
export const selectionsOf = (track, exercise) =>
  fc
    .constantFrom(
      ...SETTINGS.filter(
        setting =>
          setting.track === track &&
          (!exercise || taskOf(setting).exercise === exercise),
      ),
    )
    .chain(setting =>
      fc
        .record({
          itemIds: fc.oneof(
            fc.subarray(offeredSounds(setting), { minLength: 2, maxLength: 3 }),
            fc.subarray(offeredSounds(setting), { minLength: 2 }),
          ),
          modes: fc.subarray(modesOfTask(taskOf(setting)), { minLength: 1 }),
          rounds: fc.integer({ min: 5, max: 100 }),
        })
        .map(ticked => ({
          ...setting,
          ...ticked,
          ...(setting.level && { itemIds: offeredSounds(setting) }),
        })),
    );
