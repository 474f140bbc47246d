import { Text } from '../../../components/look/Text';
import { getSong } from '../../../redux/catalogue/songbook';
import { keyOf } from '../../../redux/exercises/keyFrame';
import { useNames } from '../../words/names';

export const WHOLE_TUNE = { title: 'Whole tune', label: 'Play the whole tune' };

/** @param {{songId: string, passage: import('../../../redux/music/passage').Passage}} props */
export function SongHeading({ songId, passage }) {
  const { title, by } = getSong(songId);
  const key = useNames().key(keyOf({ passage }));
  return (
    <Text variant="caption" tone="muted">
      <Text variant="label">{title}</Text> {by} · {key}
    </Text>
  );
}
