import { View, useWindowDimensions } from 'react-native';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Option } from '../../components/controls/Option';
import { idsOfTrack } from '../../redux/catalogue/catalogue';
import { TRACKS } from '../../redux/catalogue/tracks';
import { TRACK_LOOKS } from '../words/tracks';
import { useNeedsPremium } from '../shared/useNeedsPremium';

/** @typedef {import('../../redux/catalogue/tracks').Track} Track */

const ROOMY_WIDTH = 375;

/**
 * @param {object} props
 * @param {Track | null} props.track None while the sets show.
 * @param {(track: Track) => void} props.onTrack
 * @param {() => void} props.onSets
 */
export function TrackPicker({ track, onTrack, onSets }) {
  const needsPremium = useNeedsPremium();
  const compact = useWindowDimensions().width < ROOMY_WIDTH;
  return (
    <View role="radiogroup" aria-label="Track">
      <ButtonRow minWidth={132} columns={2}>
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
          title="Ready-made sets"
          checked={track === null}
          onPress={onSets}
        />
      </ButtonRow>
    </View>
  );
}
