import { Text } from '../../../components/look/Text';
import { useAppSelector } from '../../../redux/app/hooks';
import { QUESTION_TAG } from '../../../redux/drill/listening';
import { Staff } from '../../shared/staff/Staff';
import { useLitEvent } from '../../shared/useSound';
import { useNames } from '../../words/names';
import { AimedLine } from '../singing/AimedLine';
import { SungNotes } from '../singing/SungNotes';
import { calledIn, sungWords } from '../singing/sungWords';
import { SongHeading, WHOLE_TUNE } from './SongHeading';
import { useResultWidth } from './useResultWidth';

const PRACTICE = {
  marked: 'That was practice. Your score is unchanged.',
  unheard: 'No new note was heard, so this is your earlier try.',
};

/** @type {import('./views').View<import('../../../redux/exercises/views').Sung>} */
export const sung = {
  guess: { title: 'Your notes', label: 'Play your notes' },
  extra: WHOLE_TUNE,
  wordsOf: sungWords,
  Figure: function Sung({ facts, words }) {
    const { passage, notes, songId, kind } = facts;
    const names = useNames();
    const isPractising = useAppSelector(
      state => state.singing.stance === 'practising',
    );
    const practice = useAppSelector(state => state.drill.practice);
    return (
      <>
        {songId ? (
          <SongHeading songId={songId} passage={passage} />
        ) : (
          passage.events.length > 1 && (
            <Text variant="caption" tone="muted">
              {words.title}
            </Text>
          )
        )}
        <Staff
          passage={passage}
          width={useResultWidth()}
          marks={passage.events.map((event, place) => ({
            label: calledIn(event, passage, names),
            aside: notes.find(note => note.event === place)?.mark,
          }))}
          lit={useLitEvent(QUESTION_TAG)}
          renderUnder={starts =>
            !isPractising &&
            kind !== 'skipped' && <SungNotes facts={facts} starts={starts} />
          }
        />
        {isPractising && (
          <AimedLine passage={passage} isSingle={notes.length === 1} />
        )}
        {practice && !isPractising && (
          <Text variant="caption" tone="muted">
            {PRACTICE[practice]}
          </Text>
        )}
      </>
    );
  },
};
