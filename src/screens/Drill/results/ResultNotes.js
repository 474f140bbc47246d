import { useIsShort } from '../../../components/layout/useIsShort';
import { Text } from '../../../components/look/Text';
import { marked } from '../../../components/music/Keyboard';
import { pitchesIn } from '../../../redux/music/passage';
import { NamedKeys } from '../../shared/NamedKeys';
import { KeysOrStaff, useIsStaffChosen } from '../../shared/staff/KeysOrStaff';
import { ComparedStaff } from './ComparedStaff';

/** @typedef {import('../../../redux/music/notes').Note} Note */

/**
 * The answer's notes on keys or a staff, with those that a guess lacked and those that it added.
 * @param {object} props
 * @param {import('../../../redux/exercises/views').Comparison & {beside?: Note[], passing?: Note[]}} props.facts On the keys, notes `beside` are shown, and `passing` ones only as they sound.
 * @param {import('./views').Words} props.words
 */
export function ResultNotes({ facts, words }) {
  const { notes, lacked, added, beside = [], passing = [] } = facts;
  const isShort = useIsShort();
  return (
    <>
      <KeysOrStaff>
        <Text variant={isShort ? 'caption' : 'body'} tone="muted">
          <Text variant={isShort ? 'captionBold' : 'label'}>{words.title}</Text>
          {`\u2002${words.notes}`}
        </Text>
      </KeysOrStaff>
      {useIsStaffChosen() ? (
        <ComparedStaff facts={facts} />
      ) : (
        <NamedKeys
          notes={notes}
          mark="right"
          exceptions={{
            ...marked(pitchesIn({ notes: beside }), 'resting'),
            ...marked(pitchesIn({ notes: lacked }), 'lacked'),
            ...marked(pitchesIn({ notes: added }), 'wrong'),
          }}
          others={[...passing, ...added]}
          height={isShort ? 42 : 68}
        />
      )}
    </>
  );
}
