import { dictation } from '../src/redux/exercises/dictation/dictation';

/** Those of a pool's sounds that no line of it could hold. */
export const unplayableIn = pool => dictation.faultIn(pool)?.itemIds ?? [];
