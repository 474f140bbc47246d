import { Keyboard, marked } from '../../components/music/Keyboard';
import { aloud } from '../../components/look/format';
import { useNames } from '../words/names';
import { useSoundingEvent } from './useSound';

/** @typedef {import('../../redux/music/notes').Note} Note */

/** @param {Note[]} notes */
const pitchesOf = notes => notes.map(note => note.midi);

/**
 * Some notes on a keyboard, by name. Whatever plays lights its keys.
 * @param {object} props
 * @param {Note[]} props.notes
 * @param {import('../../components/music/Keyboard').Mark} props.mark
 * @param {Record<number, import('../../components/music/Keyboard').Mark>} [props.exceptions]
 * @param {Note[]} [props.others] To make room for, and to name as they sound.
 * @param {number} props.height
 */
export function NamedKeys({ notes, mark, exceptions, others = [], height }) {
  const names = useNames();
  const sounding = useSoundingEvent()?.pitches ?? [];
  const known = [...others, ...notes];
  const byPitch = new Map(known.map(note => [note.midi, note]));
  const lit = sounding.flatMap(midi => byPitch.get(midi) ?? []);
  const spoken = (lit.length > 0 ? lit : notes)
    .map(names.withOctave)
    .join(', ');
  return (
    <Keyboard
      label={`Keyboard: ${aloud(spoken)}`}
      marks={{
        ...marked(pitchesOf(notes), mark),
        ...exceptions,
        ...marked(sounding, 'sounding'),
      }}
      names={Object.fromEntries(
        known.map(note => [note.midi, names.note(note)]),
      )}
      range={pitchesOf(known)}
      height={height}
    />
  );
}
