/** A repeatable stand-in for Math.random (Park and Miller's generator). */
export function seededRandom(seed) {
  let state = (Math.abs(seed) % 2147483646) + 1;
  const next = () => {
    state = (state * 48271) % 2147483647;
    return (state - 1) / 2147483646;
  };
  // Small seeds begin with small numbers.
  next();
  next();
  return next;
}
