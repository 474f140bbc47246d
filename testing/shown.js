import {
  getDefaultNormalizer,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

/**
 * Testing Library's queries search the covered screens too, and build a set of
 * queries for each control. Tests tap so often that this was a fifth of their time.
 */

const normalize = getDefaultNormalizer();

const isHost = node => typeof node.type === 'string';

const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

const fits = (text, name) =>
  typeof text === 'string' &&
  (typeof name === 'string'
    ? normalize(text) === normalize(name)
    : name.test(normalize(text)));

/** The last host element at or under `node` that matches, outside covered screens. */
export function findLast(node, matches) {
  if (typeof node === 'string' || (isHost(node) && node.props['aria-hidden'])) {
    return undefined;
  }
  for (const child of node.children.reverse()) {
    const found = findLast(child, matches);
    if (found) {
      return found;
    }
  }
  return isHost(node) && matches(node) ? node : undefined;
}

const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

const hasRole = ({ props }, role) => props.accessible && props.role === role;

const isNamed = (control, name) =>
  findLast(
    control,
    node =>
      (fits(labelOf(node), name) ||
        (node.type === 'Text' && fits(textOf(node), name))) &&
      !isHiddenFromAccessibility(node),
  );

/** The last of `getAllByRole`, which is left to report a miss. A label wins over a caption. */
export const lastByRole = (role, name) =>
  findLast(
    screen.UNSAFE_root,
    node => hasRole(node, role) && fits(labelOf(node), name),
  ) ??
  findLast(
    screen.UNSAFE_root,
    node => hasRole(node, role) && isNamed(node, name),
  ) ??
  screen.getAllByRole(role, { name }).at(-1);
