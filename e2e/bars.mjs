/** Gives the page the insets of a phone's status bar and navigation bar. */
export async function showSystemBars(page, insets) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** The names of the controls that are cut off, covered, or under a system bar. */
export const hiddenControls = (page, bars) =>
  page.locator('[role=button]:visible').evaluateAll(
    (controls, { top, bottom }) =>
      controls
        .filter(control => {
          const box = control.getBoundingClientRect();
          const showsAt = y =>
            y >= top &&
            y <= window.innerHeight - bottom &&
            document
              .elementsFromPoint(box.left + box.width / 2, y)
              .some(each => each === control || each === control.parentElement);
          return !showsAt(box.top + 2) || !showsAt(box.bottom - 2);
        })
        .map(control => control.ariaLabel),
    bars,
  );
