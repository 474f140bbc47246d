import { Text } from '../../../components/look/Text';
import { getSong } from '../../../redux/catalogue/songbook';
import { keyOf } from '../../../redux/exercises/keyFrame';
import { useNames } from '../../words/names';
import { line } from './line';

/** @type {import('./views').View<import('../../../redux/exercises/views').Tune>} */
export const tune = {
  extra: { title: 'Whole tune', label: 'Play the whole tune' },
  wordsOf(facts, names) {
    const words = line.wordsOf(facts, names);
    return {
      ...words,
      title: `${getSong(facts.songId).title}. ${words.title}`,
    };
  },
  Figure: function Tune({ facts, words }) {
    const { title, by } = getSong(facts.songId);
    const key = useNames().key(keyOf(facts));
    const heading = (
      <Text variant="caption" tone="muted">
        <Text variant="label">{title}</Text> {by} · {key}
      </Text>
    );
    return <line.Figure facts={facts} words={words} heading={heading} />;
  },
};
