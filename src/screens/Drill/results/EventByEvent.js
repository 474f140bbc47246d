import { useState } from 'react';
import { EvenGrid } from '../../../components/layout/EvenGrid';
import { Text } from '../../../components/look/Text';
import { useIsLargeText } from '../../../components/layout/useIsLargeText';
import { useIsShort } from '../../../components/layout/useIsShort';
import { QUESTION_TAG, playEvent } from '../../../redux/drill/listening';
import { keyOf } from '../../../redux/exercises/keyFrame';
import { notesIn } from '../../../redux/music/passage';
import { useAppDispatch } from '../../../redux/app/hooks';
import { NamedKeys } from '../../shared/NamedKeys';
import { useSoundingEvent } from '../../shared/useSound';
import { useNames } from '../../words/names';
import { columnsFor } from '../eventRows';
import { EventChip } from './EventChip';

/** @typedef {import('../../../redux/music/passage').Passage} Passage */

/**
 * @param {Passage} passage
 * @param {import('../../words/names').Names} names
 */
export function wordsInKey(passage, names) {
  const key = keyOf({ passage });
  const symbols = passage.events.map(event => names.symbol(event, key));
  return { title: `In ${names.key(key)}`, notes: symbols.join(' · ') };
}

/**
 * Each chord or note of the answer, to tap and hear, over the keys of one of them.
 * @param {{passage: Passage, title: string, outcomes: import('./EventChip').Outcome[]}} props
 */
export function EventByEvent({ passage, title, outcomes }) {
  const { events } = passage;
  const dispatch = useAppDispatch();
  const names = useNames();
  const isShort = useIsShort();
  const columns = useIsLargeText() ? 2 : columnsFor(events.length);
  const sounding = useSoundingEvent();
  const [tapped, setTapped] = useState(
    Math.max(
      0,
      outcomes.findIndex(({ kind }) => kind === 'wrong'),
    ),
  );
  const shown =
    sounding?.tag === QUESTION_TAG ? Math.max(0, sounding.index) : tapped;

  return (
    <>
      <Text variant={isShort ? 'caption' : 'body'} tone="muted">
        {title}. Tap a {events[0].numeral ? 'chord' : 'note'} to hear it.
      </Text>
      <EvenGrid columns={columns} gap={6}>
        {events.map((event, place) => (
          <EventChip
            key={place}
            label={names.label(event)}
            symbol={names.symbol(event, keyOf({ passage }))}
            place={place}
            outcome={outcomes[place]}
            isShown={place === shown}
            onPress={() => {
              dispatch(playEvent(place));
              setTapped(place);
            }}
          />
        ))}
      </EvenGrid>
      {!isShort && (
        <NamedKeys
          notes={sounding ? [] : events[shown].notes}
          mark="resting"
          others={notesIn(passage)}
          height={60}
        />
      )}
    </>
  );
}
