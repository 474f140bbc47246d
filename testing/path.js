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

/** From Home, taps a lesson on the path. */
export async function openFromPath({ title, unit }) {
  await tap('Lesson path');
  const card = screen.getByLabelText(unit.title);
  if (!card.props.accessibilityState.expanded) {
    await tap(card);
  }
  await tap(RegExp(`(^|: |, )${title}, `));
}
