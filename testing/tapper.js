import { fireEvent, screen } from '@testing-library/react-native';
import { wait } from './learner';

/** A learner at the pad. */

const pad = () => screen.getByLabelText('Tap here');

export const isPadOpen = () =>
  !pad().props['aria-disabled'] && !pad().props.accessibilityState?.disabled;

export async function untilPadOpens() {
  for (let ms = 0; ms < 20_000 && !isPadOpen(); ms += 250) {
    await wait(250);
  }
}

/** Touches the pad at these times, in ms. */
export async function touch(times) {
  const origin = performance.now() - times[0];
  for (const [i, ms] of times.entries()) {
    await wait(ms - (times[i - 1] ?? ms));
    fireEvent(pad(), 'touchStart', { nativeEvent: { timestamp: origin + ms } });
  }
}

/** Taps a whole answer, and waits until it has been taken. */
export async function tapOut(times) {
  await untilPadOpens();
  await touch(times);
  const isWaiting = () =>
    screen.queryByLabelText('Start over')?.props.accessibilityState.disabled ===
    false;
  while (isWaiting()) {
    await wait(250);
  }
}
