import { expect, test as baseTest } from '@playwright/test';

const MIN_TOUCH_SIZE = 44;
const SETTLE_DELAY_MS = 150;
const TRANSITION_DELAY_MS = 600;

// The last variant is the configured default, so the page is left as it was found.
const VARIANTS = [
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 320, height: 568, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light' },
];

/** A test whose page clock starts on Friday 8 January 2027 at 17:25, with reduced motion. */
export const test = baseTest.extend({
  async page({ page }, providePage) {
    await page.clock.setSystemTime(new Date('2027-01-08T17:25:00Z'));
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await providePage(page);
  },
});

function getControls(page) {
  return page
    .locator(
      '[role=button], [role=radio], [role=checkbox], [role=link], [role=switch], input, textarea',
    )
    .and(page.locator(':not([aria-hidden] *)'))
    .filter({ visible: true });
}

function listUnlabeledControls(page) {
  return getControls(page).evaluateAll((elements) =>
    elements
      .filter((element) => !element.ariaLabel && !/\w/.test(element.innerText))
      .map((element) => element.outerHTML),
  );
}

function listSmallControls(page) {
  return getControls(page).evaluateAll(
    (elements, minSize) =>
      elements
        .filter(
          (element) =>
            element.dataset.testid !== 'dev-panel-button' &&
            !/, back$|^Go back$/.test(element.ariaLabel),
        )
        // A number field's touch area is its whole frame.
        .map((element) =>
          element.inputMode === 'decimal' ? element.closest('[tabindex="-1"]') : element,
        )
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TOUCH_SIZE,
  );
}

/** Writes the page in both themes and both sizes, and checks its controls' sizes and labels. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  for (const { width, height, colorScheme } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({
      path: `screenshots/${width}x${height}/${name}.${colorScheme}.png`,
      style: '[data-testid="dev-panel-button"] { display: none }',
    });
  }
  expect
    .soft(await listSmallControls(page), `Controls under ${MIN_TOUCH_SIZE} points on ${name}`)
    .toEqual([]);
  expect.soft(await listUnlabeledControls(page), `Unlabeled controls on ${name}`).toEqual([]);
}
