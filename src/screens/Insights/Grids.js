import { Fold } from '../../components/controls/Fold';
import { plural } from '../../components/look/format';
import { TRACKS, TRAITS } from '../../redux/catalogue/tracks';
import { TRACK_LOOKS } from '../words/tracks';
import { AccuracyGrid } from './AccuracyGrid';

/** With more sounds than this, the grids start folded. */
const MOST_UNFOLDED = 24;

/**
 * A grid for each track and exercise that has been practised.
 * @param {object} props
 * @param {import('../../redux/progress/practised').Practised[]} props.practised
 * @param {import('../../redux/progress/secure').Evidence} props.evidence
 */
export function Grids({ practised, evidence }) {
  return TRACKS.flatMap(track =>
    TRAITS[track].exercises.map(exercise => {
      const sounds = practised.filter(
        sound => sound.track === track && sound.exercise === exercise,
      );
      const { title, icon, apart } = TRACK_LOOKS[track];
      return (
        sounds.length > 0 && (
          <Fold
            key={`${track} ${exercise}`}
            title={apart?.[exercise]?.title ?? title}
            note={`${plural(sounds.length, 'sound')} practised`}
            icon={icon}
            startsOpen={practised.length <= MOST_UNFOLDED}
          >
            <AccuracyGrid sounds={sounds} evidence={evidence} />
          </Fold>
        )
      );
    }),
  );
}
