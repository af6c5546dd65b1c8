import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support';
import { TOUR_BY_AREA } from './support/tours';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Legacy mode skips the blank page that axe otherwise opens to merge the results of frames.
const createAxe = (phone) =>
  new AxeBuilder({ page: phone }).options({ resultTypes: ['violations'] }).setLegacyMode();

async function listViolations(phone, colorScheme, axe) {
  await phone.emulateMedia({ colorScheme });
  await phone.evaluate(waitForTransitions);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ colorScheme, id, html, failureSummary })),
  );
}

// Runs in the page. A dialog that is fading in has a lower contrast than it ends with.
async function waitForTransitions() {
  await new Promise(requestAnimationFrame);
  const transitions = document
    .getAnimations()
    .filter((animation) => animation.effect.getTiming().iterations !== Infinity);
  await Promise.allSettled(transitions.map((animation) => animation.finished));
}

async function expectNoViolations(phone, screenName) {
  const violations = [
    ...(await listViolations(phone, 'dark', createAxe(phone).withTags(WCAG_TAGS))),
    // The themes differ only in their colours.
    ...(await listViolations(phone, 'light', createAxe(phone).withRules('color-contrast'))),
  ];
  expect.soft(violations, `violations on ${screenName}`).toEqual([]);
}

for (const [area, runTour] of Object.entries(TOUR_BY_AREA)) {
  test(`the ${area} screens meet WCAG 2.2 AA in both themes`, async ({ openPhone }) => {
    test.slow();
    await runTour({ openPhone, inspect: expectNoViolations });
  });
}
