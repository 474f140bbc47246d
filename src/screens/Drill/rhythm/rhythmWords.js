import { getItem } from '../../../redux/catalogue/catalogue';
import { beatsInBar } from '../../../redux/exercises/rhythm/patterns';
import { inList } from '../../words/soundNames';

/** @typedef {import('../../../redux/exercises/views').MarkedPattern} MarkedPattern */
/** @typedef {{passage: import('../../../redux/music/passage').Passage, parts: MarkedPattern[]}} Facts */

/**
 * `Beat 3`, or `Bar 2, beat 1` where there are two.
 * @param {MarkedPattern} part
 * @param {Facts} facts
 */
function placeOf({ beat }, { passage, parts }) {
  const inBar = beatsInBar(passage);
  return parts.some(part => part.beat >= inBar)
    ? `Bar ${Math.floor(beat / inBar) + 1}, beat ${(beat % inBar) + 1}`
    : `Beat ${beat + 1}`;
}

/**
 * A rhythm's result, which names the first pattern that went wrong.
 * @param {Facts & {hasGuess: boolean}} facts
 * @param {(part: MarkedPattern) => string} [whatWent] How it did.
 * @returns {import('../results/views').Words}
 */
export function rhythmWords(facts, whatWent = () => '') {
  const { passage, parts, hasGuess } = facts;
  const first = parts.find(part => !part.correct);
  return {
    verdict: `${parts.filter(part => part.correct).length} of ${parts.length} right`,
    title: `In ${passage.metre}`,
    notes: parts.map(({ itemId }) => inList(itemId)).join(' · '),
    difference:
      first && hasGuess
        ? `${placeOf(first, facts)} was “${getItem(first.itemId).abbrev}”: ${inList(first.itemId)}. ${whatWent(first)}`.trim()
        : '',
  };
}

/**
 * A tick or a cross under each pattern's first note.
 * @param {Facts} facts
 * @returns {(import('../../shared/staff/Staff').Mark | undefined)[]}
 */
export const signsUnder = ({ passage, parts }) =>
  passage.events.map((_, event) => {
    const part = parts.find(each => each.event === event);
    return (
      part &&
      (part.correct
        ? { label: '✓', labelTone: 'right', aside: 'right' }
        : { label: '✕', labelTone: 'wrong', aside: 'missed' })
    );
  });
