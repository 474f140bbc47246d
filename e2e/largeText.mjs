/**
 * Doubles the system's text size, from the next load of the page. The web has no
 * such setting, so this changes the scale that React Native reports, and enlarges
 * all text but icons, as a phone does.
 */
export async function doubleTheText(page) {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const code = await response.text();
    await route.fulfill({
      response,
      body: code.replaceAll('fontScale:1,', 'fontScale:2,'),
    });
  });
  await page.addInitScript(() => {
    const sheet = new window.CSSStyleSheet();
    sheet.replaceSync('[dir=auto]:not([aria-hidden]) { zoom: 2 }');
    document.adoptedStyleSheets = [sheet];
  });
}
