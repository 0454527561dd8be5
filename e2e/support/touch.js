const MOVE_EVENT_COUNT = 12;

// A release at speed starts a fling, and Chromium then suppresses the next tap's click.
const easeOutProgress = progress => 1 - (1 - progress) ** 3;

/**
 * Drags one finger by `deltaX` and `deltaY` pixels, along a line whose midpoint
 * is the center of `locator`. Playwright's own touchscreen can only tap.
 */
export async function swipeElement(
  session,
  locator,
  { deltaX = 0, deltaY = 0 },
) {
  // Waits until the element is on screen, stationary and not covered.
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();

  const getTouchPoint = progress => ({
    x: x + width / 2 + deltaX * (progress - 0.5),
    y: y + height / 2 + deltaY * (progress - 0.5),
  });
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [getTouchPoint(0)]);
  for (let index = 1; index <= MOVE_EVENT_COUNT; index += 1) {
    const progress = easeOutProgress(index / MOVE_EVENT_COUNT);
    await dispatchTouch('touchMove', [getTouchPoint(progress)]);
  }
  await dispatchTouch('touchEnd', []);
}
