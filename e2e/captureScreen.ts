import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const TRANSITION_TIMEOUT_MS = 600;

/** These rules concern a desktop keyboard's focus order, which a phone does not have. */
const KEYBOARD_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

function findSmallTargets() {
  const minSize = 43.5;
  const controls = document.querySelectorAll(
    '#root :is(button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link])',
  );
  return [...controls]
    .filter(
      control =>
        control.checkVisibility() &&
        !control.closest('[aria-hidden=true]') &&
        (control.offsetWidth < minSize || control.offsetHeight < minSize),
    )
    .map(control => control.getAttribute('aria-label'));
}

/** Saves the screen as build/screenshots/<width>/<name>.png, and checks its accessibility. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await page.screenshot({
    path: `build/screenshots/${page.viewportSize().width}/${name}.png`,
  });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include('#root')
    .disableRules(KEYBOARD_RULES)
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(findings, `axe findings in ${name}`).toEqual([]);
  expect
    .soft(
      await page.evaluate(findSmallTargets),
      `targets under 44 points in ${name}`,
    )
    .toEqual([]);
}

/** Scrolls the content in the middle of the screen. */
export async function scrollContent(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width - 8, height / 2);
  await page.mouse.wheel(0, distance);
}
