import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const AUDIT_WIDTHS = [320, 768, 1280, 390];
const MAX_SCREENSHOT_HEIGHT = 4000;
const REDRAW_DELAY_MS = 500;

/** Runs in the page. Describes each cut-off text, raw value and small touch target of the top screen. */
function findLayoutFaults() {
  const rawValuePattern = /\b(NaN|undefined|null|Invalid DateTime)\b|\{\{|^[a-z]+(\.\w+)+$|\d{4}-\d\d-\d\d/;
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const faults = [];
  for (const element of root.querySelectorAll(':not([aria-hidden="true"], [aria-hidden="true"] *)')) {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (width <= 1 || !element.checkVisibility({ opacityProperty: true })) continue;
    const name = element.ariaLabel ?? element.textContent;
    const isControl = element.matches(
      'button, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]',
    );
    if (isControl && Math.round(Math.min(width, height)) < 44) faults.push(`touch target below 44: ${name}`);
    if (![...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim()))
      continue;
    if (rawValuePattern.test(name)) faults.push(`raw value: ${name}`);
    const isOutsideWindow =
      (left < -1 || right > innerWidth + 1) && !element.closest('[data-testid="carousel"]');
    const isOverflowing = element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1;
    if (isOutsideWindow || isOverflowing) faults.push(`clipped at width ${innerWidth}: ${name}`);
  }
  return faults;
}

/** Runs in the page. Returns the height of the content that is scrolled out of view. */
function measureHiddenHeight() {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const scrollViews = [...root.querySelectorAll(':not([aria-hidden="true"] *)')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

async function saveScreenshot(page, filePath) {
  const { width, height } = page.viewportSize();
  const fullHeight = height + (await page.evaluate(measureHiddenHeight));
  await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_SCREENSHOT_HEIGHT) });
  await page.waitForTimeout(REDRAW_DELAY_MS);
  await page.screenshot({ path: filePath });
}

/**
 * Asserts that the current screen has no serious axe violation, and no layout fault at any of AUDIT_WIDTHS.
 * With SCREENSHOT_DIRECTORY set, it also saves the whole screen as `<screenshotName>-<width>.png`.
 */
export async function auditScreen(page, screenshotName) {
  const { SCREENSHOT_DIRECTORY } = process.env;
  const originalViewport = page.viewportSize();
  await page.evaluate(() => document.fonts.ready);
  for (const width of AUDIT_WIDTHS) {
    await page.setViewportSize({ ...originalViewport, width });
    if (SCREENSHOT_DIRECTORY)
      await saveScreenshot(page, path.join(SCREENSHOT_DIRECTORY, `${screenshotName}-${width}.png`));
    await expect.poll(() => page.evaluate(findLayoutFaults), { message: screenshotName }).toEqual([]);
  }
  await page.setViewportSize(originalViewport);

  // Legacy mode analyses in the page itself, without opening a second one.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect(seriousViolations, screenshotName).toEqual([]);
}
