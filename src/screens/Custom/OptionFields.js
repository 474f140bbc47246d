import { Card } from '../../components/layout/Card';
import { Choice } from '../../components/controls/Choice';
import { StepSlider } from '../../components/controls/StepSlider';
import { capitalised, plural } from '../../components/look/format';
import { taskOf } from '../../redux/catalogue/areas';
import { menuOf } from '../../redux/presets/options';
import { wordsOfTask } from '../words/tasks';
import { TRACK_LOOKS } from '../words/tracks';

/** @typedef {import('../../redux/presets/options').OptionName} OptionName */

/** @type {Record<OptionName, string>} */
const TITLES = {
  exercise: 'Listen to',
  voicing: 'Voicing',
  key: 'Key',
  style: 'Style',
  length: 'Length',
  level: 'Level',
};

/**
 * @param {import('../../redux/presets/selection').Selection} selection
 * @param {OptionName} name
 * @param {string} word
 */
const titleOf = ({ track }, name, word) =>
  (name === 'exercise' &&
    wordsOfTask(taskOf({ track, exercise: word })).choice) ||
  capitalised(word);

/**
 * A field for each option that applies: radio buttons for words, and a slider for a number.
 * @param {object} props
 * @param {import('../../redux/presets/selection').Selection} props.selection
 * @param {(name: OptionName, value: string | number) => void} props.onChange
 */
export function OptionFields({ selection, onChange }) {
  return menuOf(selection).map(([name, values]) => {
    const value = selection[name];
    return typeof value === 'number' ? (
      <Card key={name}>
        <StepSlider
          title={TITLES[name]}
          min={Number(values[0])}
          max={Number(values.at(-1))}
          step={1}
          value={value}
          format={count =>
            name === 'length'
              ? plural(count, TRACK_LOOKS[selection.track].noun)
              : `${count} of ${values.length}`
          }
          onChange={count => onChange(name, count)}
        />
      </Card>
    ) : (
      <Choice
        key={name}
        title={TITLES[name]}
        options={values.map(String)}
        value={String(value)}
        format={word => titleOf(selection, name, word)}
        onChange={word => onChange(name, word)}
      />
    );
  });
}
