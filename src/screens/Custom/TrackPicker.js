import { View, useWindowDimensions } from 'react-native';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Fold } from '../../components/controls/Fold';
import { Option } from '../../components/controls/Option';
import { idsOfTrack } from '../../redux/catalogue/catalogue';
import { TRACKS } from '../../redux/catalogue/tracks';
import { TRACK_LOOKS } from '../words/tracks';
import { useNeedsPremium } from '../shared/useNeedsPremium';

/** @typedef {import('../../redux/catalogue/tracks').Track} Track */

const ROOMY_WIDTH = 375;

const SETS_LOOK = /** @type {const} */ ({
  title: 'Ready-made sets',
  icon: 'list',
});

/**
 * @param {object} props
 * @param {Track | null} props.track None while the sets show.
 * @param {boolean} props.folds Into one row, for a learner who came by a track's tile.
 * @param {(track: Track) => void} props.onTrack
 * @param {() => void} props.onSets
 */
export function TrackPicker({ track, folds, onTrack, onSets }) {
  const needsPremium = useNeedsPremium();
  const compact = useWindowDimensions().width < ROOMY_WIDTH || folds;
  const { title, icon } = track ? TRACK_LOOKS[track] : SETS_LOOK;
  const radios = (
    <View role="radiogroup" aria-label="Track">
      <ButtonRow minWidth={folds ? 120 : 132} columns={2}>
        {TRACKS.map(each => (
          <Option
            key={each}
            role="radio"
            compact={compact}
            title={TRACK_LOOKS[each].title}
            checked={each === track}
            locked={needsPremium({ itemIds: idsOfTrack(each) })}
            onPress={() => onTrack(each)}
          />
        ))}
        <Option
          role="radio"
          compact={compact}
          title={SETS_LOOK.title}
          checked={track === null}
          onPress={onSets}
        />
      </ButtonRow>
    </View>
  );
  return folds ? (
    <Fold title={title} note="Other tracks and sets" icon={icon}>
      {radios}
    </Fold>
  ) : (
    radios
  );
}
