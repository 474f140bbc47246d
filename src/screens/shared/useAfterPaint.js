import { useEffect } from 'react';

/**
 * Does slow work once the screen has first been drawn.
 * @param {() => unknown} work The same at each render.
 */
export function useAfterPaint(work) {
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(work, 0));
    return () => cancelAnimationFrame(frame);
  }, [work]);
}
