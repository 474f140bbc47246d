import { screen } from '@testing-library/react-native';
import { button, tap } from './learner';

/** Opens every folded unit of the lesson path. */
export async function unfoldUnits() {
  for (const unit of screen.queryAllByRole('button', { expanded: false })) {
    await tap(unit);
  }
}

/** A lesson's row on the open path, in whichever unit it is. */
export async function onPath(name) {
  await unfoldUnits();
  return button(name);
}
