import { View } from 'react-native';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Fold } from '../../components/controls/Fold';
import { Option } from '../../components/controls/Option';
import { AREAS, idsOfArea } from '../../redux/catalogue/areas';
import { AREA_LOOKS } from '../words/areas';
import { useNeedsPremium } from '../shared/useNeedsPremium';

/** @typedef {import('../../redux/catalogue/areas').Area} Area */

const SETS_LOOK = /** @type {const} */ ({
  title: 'Ready-made sets',
  icon: 'list',
});

/**
 * @param {object} props
 * @param {Area | null} props.area None while the sets show.
 * @param {boolean} props.folds Into one row, for a learner who came by an area's tile.
 * @param {(area: Area) => void} props.onArea
 * @param {() => void} props.onSets
 */
export function AreaPicker({ area, folds, onArea, onSets }) {
  const needsPremium = useNeedsPremium();
  const { title, icon } = area ? AREA_LOOKS[area] : SETS_LOOK;
  const radios = (
    <View role="radiogroup" aria-label="Track">
      <ButtonRow minWidth={folds ? 104 : 90} columns={3}>
        {AREAS.map(each => (
          <Option
            key={each}
            role="radio"
            compact
            title={AREA_LOOKS[each].title}
            checked={each === area}
            locked={needsPremium({ itemIds: idsOfArea(each) })}
            onPress={() => onArea(each)}
          />
        ))}
        <Option
          role="radio"
          compact
          title={SETS_LOOK.title}
          checked={area === null}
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
