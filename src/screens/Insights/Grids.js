import { Fold } from '../../components/controls/Fold';
import { plural } from '../../components/look/format';
import { TASKS } from '../../redux/catalogue/areas';
import { AREA_LOOKS } from '../words/areas';
import { wordsOfTask } from '../words/tasks';
import { AccuracyGrid } from './AccuracyGrid';

/** With more sounds than this, the grids start folded. */
const MOST_UNFOLDED = 24;

/**
 * A grid for each task that has been practised.
 * @param {object} props
 * @param {import('../../redux/progress/practised').Practised[]} props.practised
 * @param {import('../../redux/progress/secure').Evidence} props.evidence
 */
export function Grids({ practised, evidence }) {
  return TASKS.map(task => {
    const { area, track, exercise } = task;
    const sounds = practised.filter(
      sound => sound.track === track && sound.exercise === exercise,
    );
    return (
      sounds.length > 0 && (
        <Fold
          key={`${track} ${exercise}`}
          title={wordsOfTask(task).title}
          note={`${plural(sounds.length, 'sound')} practised`}
          icon={AREA_LOOKS[area].icon}
          startsOpen={practised.length <= MOST_UNFOLDED}
        >
          <AccuracyGrid sounds={sounds} evidence={evidence} />
        </Fold>
      )
    );
  });
}
