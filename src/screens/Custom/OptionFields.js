import { Card } from '../../components/layout/Card';
import { Choice } from '../../components/controls/Choice';
import { StepSlider } from '../../components/controls/StepSlider';
import { capitalised, plural } from '../../components/look/format';
import {
  idsOfArea,
  idsOfTask,
  taskOf,
  tasksIn,
} from '../../redux/catalogue/areas';
import { menuOf } from '../../redux/presets/options';
import { useNeedsPremium } from '../shared/useNeedsPremium';
import { AREA_LOOKS } from '../words/areas';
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
 * A field for each option that applies: radio buttons for words, and a slider for a number.
 * @param {object} props
 * @param {import('../../redux/presets/selection').Selection} props.selection
 * @param {(name: OptionName, value: string | number) => void} props.onChange
 */
export function OptionFields({ selection, onChange }) {
  const needsPremium = useNeedsPremium();
  const { area } = taskOf(selection);
  const isAreaFree = !needsPremium({ itemIds: idsOfArea(area) });
  /** @param {string} word */
  const taskNamed = word => tasksIn(area).find(task => task.exercise === word);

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
        title={
          (name === 'exercise' && AREA_LOOKS[area].choosing) || TITLES[name]
        }
        options={values.map(String)}
        value={String(value)}
        format={word => {
          const task = taskNamed(word);
          return (task && wordsOfTask(task).choice) ?? capitalised(word);
        }}
        isLocked={word => {
          const task = isAreaFree && taskNamed(word);
          return task ? needsPremium({ itemIds: idsOfTask(task) }) : false;
        }}
        onChange={word => onChange(name, word)}
      />
    );
  });
}
