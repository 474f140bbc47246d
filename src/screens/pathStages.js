/** @type {{key: string, title: string, icon: import('../components/Icon').IconName}[]} */
const STAGES = [
  { key: 'ascending', title: 'Ascending', icon: 'trending-up' },
  { key: 'descending', title: 'Descending', icon: 'trending-down' },
  { key: 'harmonic', title: 'Harmonic', icon: 'layers' },
  { key: 'mixed', title: 'Every direction', icon: 'shuffle' },
];

/**
 * The path, grouped by the direction that its lessons play in.
 * @param {import('../redux/progress/path').PathStep[]} path
 */
export const stagesOf = path =>
  STAGES.map(({ key, ...stage }) => ({
    ...stage,
    steps: path.filter(
      ({ lesson: { modes } }) =>
        key === (modes.length > 1 ? 'mixed' : modes[0]),
    ),
  }));
