import { getSong } from '../../../redux/catalogue/songbook';
import { SongHeading, WHOLE_TUNE } from './SongHeading';
import { line } from './line';

/** @type {import('./views').View<import('../../../redux/exercises/views').Tune>} */
export const tune = {
  extra: WHOLE_TUNE,
  wordsOf(facts, names) {
    const words = line.wordsOf(facts, names);
    return {
      ...words,
      title: `${getSong(facts.songId).title}. ${words.title}`,
    };
  },
  Figure: function Tune({ facts, words }) {
    const heading = (
      <SongHeading songId={facts.songId} passage={facts.passage} />
    );
    return <line.Figure facts={facts} words={words} heading={heading} />;
  },
};
