import fs from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, SCREENSHOT_FONT_SCALE } from './environment';
import { expectText } from './locators';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const WIDTH_SUFFIX = process.env.SCREENSHOT_WIDTH ? `-${process.env.SCREENSHOT_WIDTH}` : '';
const FONT_SCALE_SUFFIX = SCREENSHOT_FONT_SCALE ? `-x${SCREENSHOT_FONT_SCALE}` : '';
// A looping animation never settles, so the attempts are bounded.
const MAX_ATTEMPT_COUNT = 5;

/** Writes `<name>-light.png` and `<name>-dark.png`. Wait for the screen's content first. */
export async function capture(phone, name) {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['light', 'dark']) {
    await phone.emulateMedia({ colorScheme });
    const fileName = `${name}${WIDTH_SUFFIX}${FONT_SCALE_SUFFIX}-${colorScheme}.png`;
    fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), await takeStableScreenshot(phone));
  }
}

/** Waits for `text`, and then captures the screen. */
export async function captureText(phone, text, name) {
  await expectText(phone, text);
  await capture(phone, name);
}

async function takeStableScreenshot(phone) {
  let image = await phone.screenshot();
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const previousImage = image;
    image = await phone.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}
