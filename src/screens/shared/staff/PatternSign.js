import { weakMapMemoize } from '@reduxjs/toolkit';
import { patternOf } from '../../../redux/catalogue/catalogue';
import { eventsOf } from '../../../redux/exercises/rhythm/patterns';
import { Staff } from './Staff';

/** Room for four sixteenths, and a quarter of the smallest phone's row. */
const WIDTH = 62;

const passageOf = weakMapMemoize((/** @type {string} */ itemId) => ({
  events: eventsOf(itemId),
  bpm: 60,
  metre: patternOf(itemId).metre,
  isUnpitched: true,
}));

/**
 * A pattern's notes, for a control that has a name of its own.
 * @param {{itemId: string, tone: import('../../../components/look/theme').Tone}} props
 */
export const PatternSign = ({ itemId, tone }) => (
  <Staff passage={passageOf(itemId)} width={WIDTH} tone={tone} isBare />
);
