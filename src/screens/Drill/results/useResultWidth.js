import { useCardWidth } from '../../../components/layout/useCardWidth';
import { useIsShort } from '../../../components/layout/useIsShort';

/** At the sides of a result's card, on a short screen. */
export const SHORT_PADDING = 10;

/** The width inside a result's card. */
export const useResultWidth = () =>
  useCardWidth(useIsShort() ? SHORT_PADDING : undefined);
