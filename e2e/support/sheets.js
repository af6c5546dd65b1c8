// A sheet that is too tall for the screen stops within this distance of the top, in points.
const MAX_FULL_HEIGHT_TOP = 100;

/**
 * Waits until `element` is rendered and no sheet is sliding. A sheet starts to move several frames
 * after its content changes, so Playwright's own two-frame stability check can pass too early.
 */
export async function waitUntilSettled(element) {
  await element.waitFor();
  await element.page().waitForFunction(areSheetsSettled, MAX_FULL_HEIGHT_TOP);
}

export async function tapWhenSettled(control) {
  await waitUntilSettled(control);
  await control.tap();
}

// Runs in the page.
function areSheetsSettled(maxFullHeightTop) {
  return [...document.querySelectorAll('[role=dialog]')].every((dialog) => {
    const { top, bottom } = dialog.getBoundingClientRect();
    return Math.floor(bottom) <= window.innerHeight || top <= maxFullHeightTop;
  });
}
