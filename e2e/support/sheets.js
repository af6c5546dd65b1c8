// A sheet that is too tall for the screen stops within this distance of the top, in points.
const MAX_FULL_HEIGHT_TOP = 100;

/**
 * Taps `control` once no sheet is sliding. A sheet starts to move several frames after its content
 * changes, so Playwright's own two-frame stability check can pass, and the tap then misses.
 */
export async function tapWhenSettled(control) {
  await control.waitFor();
  await control.page().waitForFunction(areSheetsSettled, MAX_FULL_HEIGHT_TOP);
  await control.tap();
}

// Runs in the page.
function areSheetsSettled(maxFullHeightTop) {
  return [...document.querySelectorAll('[role=dialog]')].every((dialog) => {
    const { top, bottom } = dialog.getBoundingClientRect();
    return Math.floor(bottom) <= window.innerHeight || top <= maxFullHeightTop;
  });
}
