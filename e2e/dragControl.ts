const LONG_PRESS_DURATION_MS = 700;
const FRAME_DURATION_MS = 16;
const STEP_COUNT = 20;

/** Long-presses `control` and moves it by the offset, without releasing it. */
export async function startDrag(page, control, { offsetX = 0, offsetY = 0 }) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await page.mouse.move(
      x + width / 2 + (offsetX * step) / STEP_COUNT,
      y + height / 2 + (offsetY * step) / STEP_COUNT,
    );
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
}

export async function dragControl(page, control, offset) {
  await startDrag(page, control, offset);
  await page.mouse.up();
}
