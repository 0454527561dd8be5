// Bounds the wait on a screen that never stops moving, such as a loading state.
const MAX_CAPTURE_COUNT = 8;

/** Captures until two images are equal, since Playwright cannot finish a script's animation. */
export async function saveStableScreenshot(page, filePath) {
  let previousImage = null;
  for (let index = 0; index < MAX_CAPTURE_COUNT; index += 1) {
    const image = await page.screenshot({
      path: filePath,
      animations: 'disabled',
    });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}
