import { Text } from '../../components/look/Text';
import { plural } from '../../components/look/format';
import { songsIn } from '../../redux/catalogue/songbook';

const WHAT_THEY_DO = [
  'move mostly by step',
  'have a few skips',
  'range across an octave',
  'leap, or move quickly',
  'leap far, or step outside the key',
];

/**
 * What a level of real tunes holds, in place of sounds to tick.
 * @param {{level: number}} props
 */
export function LevelNote({ level }) {
  const songs = songsIn({ levels: [level] });
  const minor = songs.filter(song => song.key === 'minor');
  return (
    <Text tone="muted">
      {plural(songs.length, 'tune')} that {WHAT_THEY_DO[level - 1]},{' '}
      {minor.length} of them in minor. Each is named once you have answered.
    </Text>
  );
}
