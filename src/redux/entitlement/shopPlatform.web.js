/** Whose app store the test store imitates, and so whose ways billing expects. */
export const shopPlatform = new URLSearchParams(window.location.search).has(
  'android',
)
  ? 'android'
  : 'ios';
