import { useState } from 'react';
import { EvenGrid } from '../../../components/layout/EvenGrid';
import { Text } from '../../../components/look/Text';
import { MIN_TARGET } from '../../../components/look/theme';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { useIsShort } from '../../../components/layout/useIsShort';
import { QUESTION_TAG, playEvent } from '../../../redux/drill/listening';
import { keyOf } from '../../../redux/exercises/keyFrame';
import { notesIn, pitchesIn } from '../../../redux/music/passage';
import { useAppDispatch } from '../../../redux/app/hooks';
import { NamedKeys } from '../../shared/NamedKeys';
import { KeysOrStaff, useIsStaffChosen } from '../../shared/staff/KeysOrStaff';
import { Staff } from '../../shared/staff/Staff';
import { useSoundingEvent } from '../../shared/useSound';
import { useNames } from '../../words/names';
import { EventChip } from './EventChip';
import { useResultWidth } from './useResultWidth';

/** @typedef {import('../../../redux/music/passage').Passage} Passage */

const CHIP_GAP = 6;
/** The most chips in a row, at ordinary and at large text. A chord's symbol is long. */
const MOST_ACROSS = { note: [8, 3], chord: [5, 2] };

/**
 * The places of the events that are not rests.
 * @param {Passage} passage
 */
const soundedIn = ({ events }) =>
  events.flatMap(({ notes }, place) => (notes.length > 0 ? place : []));

/**
 * @param {Passage} passage
 * @param {import('../../words/names').Names} names
 */
export function wordsInKey(passage, names) {
  const key = keyOf({ passage });
  const symbols = soundedIn(passage).map(place =>
    names.symbol(passage.events[place], key),
  );
  return { title: `In ${names.key(key)}`, notes: symbols.join(' · ') };
}

/**
 * The columns that lay some chips out in the fewest rows, as even as they can be.
 * @param {number} count
 * @param {keyof typeof MOST_ACROSS} noun
 */
function useColumns(count, noun) {
  const fitting = (useResultWidth() + CHIP_GAP) / (MIN_TARGET + CHIP_GAP);
  const most = MOST_ACROSS[noun][useIsLargeText() ? 1 : 0];
  const rows = Math.ceil(count / Math.min(most, Math.floor(fitting)));
  return Math.ceil(count / rows);
}

/**
 * Each chord or note of the answer, to tap and hear. A line has a staff above
 * them, and anything else has keys or a staff below.
 * @param {object} props
 * @param {Passage} props.passage
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.heading] In place of the title.
 * @param {import('./EventChip').Outcome[]} props.outcomes By event, rests included.
 * @param {boolean} [props.isLine]
 * @param {(import('../../shared/staff/Staff').Mark | undefined)[]} [props.marks] For the staff.
 */
export function EventByEvent({
  passage,
  title,
  heading,
  outcomes,
  isLine,
  marks,
}) {
  const { events } = passage;
  const places = soundedIn(passage);
  const noun = events[places[0]].numeral ? 'chord' : 'note';
  const dispatch = useAppDispatch();
  const names = useNames();
  const isShort = useIsShort();
  const isStaffChosen = useIsStaffChosen();
  const columns = useColumns(places.length, noun);
  const sounding = useSoundingEvent();
  const [tapped, setTapped] = useState(
    places.find(place => outcomes[place].kind === 'wrong') ?? places[0],
  );
  const shown = sounding?.tag === QUESTION_TAG ? sounding.index : tapped;
  // Nothing is lit under a key's chords, or under a guess's own notes.
  const isLit =
    shown >= 0 &&
    (!sounding ||
      String(sounding.pitches) === String(pitchesIn(events[shown])));

  const caption = heading ?? (
    <Text variant={isLine && !isShort ? 'body' : 'caption'} tone="muted">
      {title}. Tap a {noun} to hear it.
    </Text>
  );
  const staff = (
    <Staff
      passage={passage}
      width={useResultWidth()}
      marks={marks}
      lit={isLit ? shown : undefined}
    />
  );
  const chips = (
    <EvenGrid columns={columns} gap={CHIP_GAP}>
      {places.map((place, number) => (
        <EventChip
          key={place}
          label={names.label(events[place])}
          symbol={names.symbol(events[place], keyOf({ passage }))}
          place={number}
          outcome={outcomes[place]}
          isShown={place === shown}
          onPress={() => {
            dispatch(playEvent(place));
            setTapped(place);
          }}
        />
      ))}
    </EvenGrid>
  );

  return isLine ? (
    <>
      {caption}
      {staff}
      {chips}
    </>
  ) : (
    <>
      <KeysOrStaff>{caption}</KeysOrStaff>
      {isStaffChosen ? (
        staff
      ) : (
        <NamedKeys
          notes={sounding ? [] : events[tapped].notes}
          mark="resting"
          others={notesIn(passage)}
          height={isShort ? 42 : 60}
        />
      )}
      {chips}
    </>
  );
}
